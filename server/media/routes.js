import multipart from '@fastify/multipart';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import { forEditors } from '../http/schemas.js';
import { CACHE_FOREVER } from '../http/webApp.js';
import { PICTURE_TYPE } from './pictures.js';
import { readPicture, savePicture } from './store.js';

const MAX_UPLOAD_MB = 20;

async function uploadedFile(request) {
  try {
    const file = await request.file();
    return await file.toBuffer();
  } catch (error) {
    if (error.statusCode === 413) {
      throw new ApiError(413, 'too_large', `Send one picture of at most ${MAX_UPLOAD_MB} MB`);
    }
    throw new ApiError(400, 'invalid_input', 'Choose a picture to upload');
  }
}

export default async function mediaRoutes(app) {
  await app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_MB * 1024 * 1024, parts: 10, fieldSize: 1024 },
  });

  app.post(
    '/media',
    forEditors({ summary: 'Upload a picture, as the one file of a multipart form' }),
    async (request, reply) => {
      const imageKey = await savePicture(app.db, await uploadedFile(request));
      return reply.code(201).send({ imageKey });
    },
  );

  app.get(
    '/media/:key',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A picture, as JPEG',
        params: z.object({ key: z.string() }),
        querystring: z.object({
          size: z.enum(['full', 'thumb'], 'The size must be full or thumb').default('full'),
        }),
      },
    },
    async ({ params, query }, reply) => {
      const bytes = await readPicture(app.db, params.key, query.size);
      return reply.type(PICTURE_TYPE).header('cache-control', CACHE_FOREVER).send(bytes);
    },
  );
}

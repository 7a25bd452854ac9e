import multipart from '@fastify/multipart';
import { z } from 'zod';
import { forEditors } from '../http/schemas.js';
import { CACHE_FOREVER } from '../http/webApp.js';
import { prepareApart } from './prepareApart.js';
import { readPicture, storePicture } from './store.js';
import { UPLOAD_LIMITS, withUpload } from './uploads.js';

export default async function mediaRoutes(app) {
  await app.register(multipart, { limits: UPLOAD_LIMITS });

  app.post(
    '/media',
    forEditors({ summary: 'Upload a picture, as the one file of a multipart form' }),
    async (request, reply) => {
      const imageKey = await storePicture(app.db, await withUpload(request, prepareApart));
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
      return reply.type('image/jpeg').header('cache-control', CACHE_FOREVER).send(bytes);
    },
  );
}

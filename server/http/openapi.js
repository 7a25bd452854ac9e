import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { accessOf } from '../accounts/guard.js';

const ERROR_RESPONSE = {
  description: 'A refusal. The message is fit to show to the user.',
  type: 'object',
  required: ['code', 'message'],
  properties: { code: { type: 'string' }, message: { type: 'string' } },
};

function describeRoute(document) {
  const { schema = {}, url } = jsonSchemaTransform(document);
  const access = accessOf(document.route);
  return {
    url,
    schema: {
      tags: [url.split('/')[1]],
      ...(access === 'editor' && { description: 'For editors only.' }),
      ...schema,
      security: access === 'public' ? [] : [{ accessToken: [] }],
      response: {
        '2xx': { description: 'Done.', type: 'object' },
        '4xx': ERROR_RESPONSE,
        ...schema.response,
      },
    },
  };
}

/** Serves /openapi.json, which describes every route that is added after this call. */
export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Recipe Grocery API', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}

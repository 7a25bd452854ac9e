import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '../errors.js';

export const CACHE_FOREVER = 'public, max-age=31536000, immutable';

// Expo puts a hash of their contents in the names of these files.
const HASHED_FILE = /^(_expo|assets)\//;

export const hasWebBuild = (webDir) => existsSync(path.join(webDir, 'index.html'));

/** Serves the app's web build, when there is one, wherever the API has no route. */
export default async function webAppRoutes(app) {
  const { webDir } = app.config;
  if (!hasWebBuild(webDir)) return;

  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
  });

  app.get('/*', { config: { access: 'public' }, schema: { hide: true } }, (request, reply) => {
    const file = request.params['*'];
    if (path.extname(file)) {
      return reply
        .header('cache-control', HASHED_FILE.test(file) ? CACHE_FOREVER : 'no-cache')
        .sendFile(file);
    }
    // A browser may reload on any of the app's screens; a program asking for JSON gets a 404.
    if (file !== '' && !request.headers.accept?.includes('text/html')) throw notFound('page');
    return reply.header('cache-control', 'no-cache').sendFile('index.html');
  });
}

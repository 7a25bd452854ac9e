import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { MAX_ID_LENGTH } from '../core/validation/basket.js';
import { guardRoutes } from './accounts/guard.js';
import accountRoutes from './accounts/routes.js';
import { registerTokens } from './accounts/tokens.js';
import basketRoutes from './baskets/routes.js';
import { notFound } from './errors.js';
import { compressReplies } from './http/compression.js';
import { replyToUnreadableHttp, replyWithError } from './http/errorReplies.js';
import { reportHealth } from './http/health.js';
import { MAX_BODY_BYTES, limitInput } from './http/inputLimits.js';
import { loggerOptions } from './http/logging.js';
import { describeApi } from './http/openapi.js';
import { secureResponses } from './http/security.js';
import { takeTurns } from './http/turns.js';
import webAppRoutes from './http/webApp.js';
import mediaRoutes from './media/routes.js';
import orderRoutes from './orders/routes.js';
import planRoutes from './plans/routes.js';
import recipeRoutes from './recipes/routes.js';
import { loadPartners } from './retailers/partners.js';
import retailerRoutes from './retailers/routes.js';
import slotRoutes from './slots/routes.js';

/** The whole HTTP server, not yet listening. The caller opens and closes the database. */
export async function buildApp({ db, config }) {
  const app = Fastify({
    logger: loggerOptions(config),
    trustProxy: config.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    routerOptions: { maxParamLength: MAX_ID_LENGTH },
    // Requests already on their way are answered during shutdown.
    return503OnClosing: false,
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToUnreadableHttp,
  });
  app.decorate('db', db);
  app.decorate('config', config);
  app.decorate('partners', await loadPartners({ db, config }));

  app.decorate('routeTable', []);
  app.addHook('onRoute', (route) => app.routeTable.push(route));

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(async () => {
    throw notFound('page');
  });

  takeTurns(app);
  await secureResponses(app);
  await compressReplies(app);
  await app.register(rateLimit, { global: false });
  await registerTokens(app);
  guardRoutes(app);
  limitInput(app);
  await describeApi(app);

  reportHealth(app);
  app.register(retailerRoutes);
  app.register(slotRoutes);
  app.register(orderRoutes);
  app.register(accountRoutes);
  app.register(recipeRoutes);
  app.register(planRoutes);
  app.register(basketRoutes);
  app.register(mediaRoutes);
  app.register(webAppRoutes);

  await app.ready();
  return app;
}

import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

export async function secureResponses(app) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults would upgrade plain http on a home network to https, and their
      // form-action would stop a partner's form from redirecting to the app's scheme.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
      },
    },
    // The partner sign-in pop-up reports back through window.opener.
    crossOriginOpenerPolicy: false,
    // Expo's development server shows pictures from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // These two mean nothing over plain http; whatever ends TLS sets them.
    strictTransportSecurity: false,
    originAgentCluster: false,
    xFrameOptions: { action: 'deny' },
  });

  // Any origin may call, because credentials travel in a header and never in a cookie.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 86400,
    strictPreflight: false,
  });

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}

import compress from '@fastify/compress';

export const compressReplies = (app) =>
  app.register(compress, {
    encodings: ['gzip'],
    // Only replies: a compressed request could unpack to far more than the limit on its size.
    globalDecompression: false,
    // Half the time of the default level, for replies a tenth larger.
    zlibOptions: { level: 3 },
    // Up to here, handing a reply to another thread costs more than compressing it.
    syncThreshold: 256 * 1024,
  });

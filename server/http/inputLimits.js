import { isUtf8 } from 'node:buffer';
import { ApiError } from '../errors.js';

export const MAX_BODY_BYTES = 512 * 1024;
const MAX_DEPTH = 10;
const MAX_VALUES = 15000;

const refuse = (message) => new ApiError(400, 'invalid_input', message);

/** Walks the input one level at a time, so that neither its depth nor its size can run away. */
function checkInput(roots) {
  let seen = 0;
  let level = roots;
  for (let depth = 0; level.length > 0; depth += 1) {
    if (depth > MAX_DEPTH) throw refuse('That request is nested too deeply');
    seen += level.length;
    if (seen > MAX_VALUES) throw refuse('That request has too many parts');

    // PostgreSQL can't store a NUL, and neither database can store half a surrogate pair.
    if (level.some((v) => typeof v === 'string' && (v.includes('\0') || !v.isWellFormed()))) {
      throw refuse("That text has a character we can't store. Try typing it again.");
    }
    level = level.flatMap((value) =>
      value !== null && typeof value === 'object' ? Object.values(value) : [],
    );
  }
}

/** Limits that hold for every route, ahead of its own schema. */
export function limitInput(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    // Clients often label a request as JSON although it has no body.
    if (bytes.length === 0) return done(null, undefined);
    if (!isUtf8(bytes)) return done(refuse("That request isn't UTF-8 text"));
    parseJson(request, bytes.toString(), done);
  });

  app.addHook('preValidation', async (request) => {
    checkInput([request.params, request.query, request.body]);
  });
}

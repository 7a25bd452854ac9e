import { STATUS_CODES } from 'node:http';
import { isDatabaseOutage } from '../database/outages.js';
import { ApiError } from '../errors.js';

const tooLarge = () => new ApiError(413, 'too_large', 'That is too much to send at once');
const unreadable = (status = 400) =>
  new ApiError(status, 'bad_request', "That request couldn't be read");

const FOREIGN_KEY_CODES = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

function invalidInput([issue]) {
  const field = issue.instancePath.slice(1).replaceAll('/', '.');
  // Schemas word their own messages; zod's built-in ones are for programmers.
  const builtIn = /^(Invalid |Too (big|small): |Unrecognized )/.test(issue.message);
  const fallback = field ? `"${field}" is missing or not valid` : "That request isn't complete";
  return new ApiError(400, 'invalid_input', builtIn ? fallback : issue.message, { field });
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) return invalidInput(error.validation);
  if (error.statusCode === 413) return tooLarge();
  if (error.statusCode >= 400 && error.statusCode < 500) return unreadable(error.statusCode);
  if (FOREIGN_KEY_CODES.includes(error.code)) {
    return new ApiError(409, 'conflict', 'Something this depends on was just deleted');
  }
  if (isDatabaseOutage(error)) {
    return new ApiError(503, 'unavailable', "We can't do that right now. Try again in a moment.");
  }
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

/** Turns whatever was thrown into `{code, message}`, with nothing internal in it. */
export function replyWithError(error, request, reply) {
  const { status, code, message, details } = toApiError(error);
  if (status >= 500) request.log.error({ req: request, err: error.cause ?? error }, code);
  if (details.retryAfterSec) reply.header('retry-after', details.retryAfterSec);
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ code, message, ...details });
}

/** The same for requests that Node refuses before they reach a route. */
export function replyToUnreadableHttp(error, socket) {
  if (!socket.writable) return socket.destroy();
  const status = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 }[error.code] ?? 400;
  const { code, message } = status === 431 ? tooLarge() : unreadable();
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}

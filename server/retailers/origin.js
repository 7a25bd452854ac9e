import { ApiError } from '../errors.js';

/** The address that this client reaches the server by, which on a phone is not localhost. */
export function originOf(request) {
  const url = URL.parse(`${request.protocol}://${request.host}`);
  if (!url) throw new ApiError(400, 'bad_request', "That request's Host header can't be read");
  return url.origin;
}

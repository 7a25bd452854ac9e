/** The address that this client reaches the server by, which on a phone is not localhost. */
export const originOf = (request) => new URL(`${request.protocol}://${request.host}`).origin;

/**
 * Logs name a request by its route's pattern and an error by its message. Addresses, headers,
 * bodies and a database error's row details can all hold tokens, codes or passwords.
 */
export const loggerOptions = ({ logLevel, logStream = process.stdout }) => ({
  level: logLevel,
  stream: logStream,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  },
});

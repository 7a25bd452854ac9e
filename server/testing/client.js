/**
 * Calls the server at `url`, with an access token if there is one. Every method takes
 * `(path, body?, headers?)` and answers `{status, body, headers}`. Redirects are not followed.
 */
export function createClient(url, accessToken) {
  async function call(method, path, body, headers) {
    const isJson =
      body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: await (answersJson ? response.json() : response.text()),
      headers: response.headers,
    };
  }

  const verbs = ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [
    verb,
    (...args) => call(verb.toUpperCase(), ...args),
  ]);
  return { call, ...Object.fromEntries(verbs) };
}

/** The body of a reply that a test's set-up relies on. */
export function bodyOf({ status, body }) {
  if (status >= 400) throw new Error(`Set-up failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

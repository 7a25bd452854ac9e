import { expect, TOKENS_KEY } from './test.js';

/** What the app has stored in the browser: its text, and the names of its picture caches. */
export const storedOn = (page) =>
  page.evaluate(async () => ({
    text: Object.entries({ ...localStorage, ...sessionStorage })
      .flat()
      .join('\n'),
    caches: await caches.keys(),
  }));

const countPictures = (page) =>
  page.evaluate(async () => {
    const open = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(open.map((cache) => cache.keys()))).flat().length;
  });

/** Waits until these recipes are on the device whole, with their pictures. */
export async function keptOffline(page, recipes) {
  for (const { steps } of recipes) {
    await expect.poll(async () => (await storedOn(page)).text).toContain(steps.at(-1).text);
  }
  const pictures = recipes.filter(({ imageKey }) => imageKey).length;
  await expect.poll(() => countPictures(page)).toBe(pictures);
}

/** Swaps the stored access token for a genuine one that ran out an hour ago. */
export function expireAccessToken(page, server, user) {
  const claims = server.app.jwt.decode(user.accessToken);
  const accessToken = server.app.jwt.sign({ ...claims, exp: claims.iat - 3600 });
  const tokens = JSON.stringify({ accessToken, refreshToken: user.refreshToken });
  return page.evaluate(([key, value]) => localStorage.setItem(key, value), [TOKENS_KEY, tokens]);
}

const isAppFile = ({ pathname }) => /^\/($|_expo\/|assets\/|favicon)/.test(pathname);

/**
 * Cuts the app off from the API while its own files still load, as they do on a phone. Resolves
 * to the function that reconnects it.
 */
export async function cutOffApi(page) {
  const isApi = (url) => url.protocol === 'http:' && !isAppFile(url);
  await page.route(isApi, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(isApi);
}

// Faults of the connection. Each resolves to the function that ends it.

async function intercept(page, url, handler) {
  await page.route(url, handler);
  return () => page.unroute(url, handler);
}

/** Requests to `url` never reach the server. */
export const cutOff = (page, url) => intercept(page, url, (route) => route.abort());

/** The server acts on these requests, and the app never hears of the first `times`. */
export function loseReplies(page, method, url, times = Infinity) {
  let lost = 0;
  return intercept(page, url, async (route) => {
    if (route.request().method() !== method || lost++ >= times) return route.fallback();
    await route.fetch();
    await route.abort();
  });
}

/** These requests wait until the fault is ended. */
export async function holdBack(page, method, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() === method) await released;
    await route.fallback();
  });
  return release;
}

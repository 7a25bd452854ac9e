import { bodyOf, createClient } from './client.js';

/** Presses a button on one of a stand-in's pages. */
export const decide = (pageUrl, decision) =>
  createClient(pageUrl).post(pageUrl, new URLSearchParams({ decision }));

/** Goes through a stand-in's sign-in page, and answers with what the app then sends to finish. */
export async function signInAt(user, retailerId) {
  const { signInUrl } = bodyOf(await user.post('/retailer-links/start', { retailerId }));
  const { headers } = await decide(signInUrl, 'allow');
  const query = new URL(headers.get('location')).searchParams;
  return { retailerId, code: query.get('code'), state: query.get('state') };
}

/** Links a user of `startTestServer` to a stand-in, as the app would. Answers with the link. */
export async function linkRetailer(user, retailerId) {
  return bodyOf(await user.post('/retailer-links', await signInAt(user, retailerId)));
}

/** A new user, linked to the given partner or else the server's first. */
export async function signUpShopper(server, retailerId = [...server.app.partners.keys()][0]) {
  const user = await server.signUp();
  await linkRetailer(user, retailerId);
  return user;
}

export const slotsOf = async (user) => bodyOf(await user.get('/slots')).items;

export const reserve = (user, basket, slot) =>
  user.post(`/slots/${encodeURIComponent(slot.id)}/reserve`, { basketId: basket.id });

/** Holds the last slot that has room, and answers with the basket. */
export async function withSlot(user, basket) {
  const slot = (await slotsOf(user)).findLast(({ available }) => available);
  return bodyOf(await reserve(user, basket, slot));
}

export const submit = (user, basket) =>
  user.post(`/baskets/${basket.id}/submit`, {
    expectedTotalPence: basket.totalPence,
    expectedSlotId: basket.slotId,
  });

/** Polls the order of a hand-off's answer, or of a basket. */
export const orderOf = async (user, { orderId }) => bodyOf(await user.get(`/orders/${orderId}`));

/** Takes a draft through slot, hand-off and the partner's checkout. Answers with the order. */
export async function checkOut(user, basket, decision = 'confirm') {
  const handoff = bodyOf(await submit(user, await withSlot(user, basket)));
  await decide(handoff.checkoutUrl, decision);
  return orderOf(user, handoff);
}

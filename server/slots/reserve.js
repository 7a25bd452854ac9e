import { assertEditable, findBasket, retrying, saveBasket } from '../baskets/store.js';
import { ApiError } from '../errors.js';
import { asShopper, linkedPartner } from '../retailers/links.js';
import { releaseHold } from './holds.js';

/** Secures the new hold, stores it on the basket, and only then lets the old one go. */
export async function reserveSlot(app, user, basketId, slotId) {
  const basket = await findBasket(app.db, user.id, basketId);
  assertEditable(basket);
  const { partner, link } = await linkedPartner(app, user);
  assertPricedBy(partner, basket);
  const slot = await asShopper(app, link, (token) =>
    partner.holdSlot({ token, slotId, postcode: user.postcode }),
  );
  try {
    return await replaceSlot(app, user, basketId, (record) => {
      assertPricedBy(partner, record);
      return slot;
    });
  } catch (error) {
    if (slot.holdRef !== basket.slot?.holdRef) {
      await releaseHold(app, { retailerId: partner.id, slot });
    }
    throw error;
  }
}

export const giveUpSlot = (app, user, basketId) => replaceSlot(app, user, basketId, () => null);

export function assertPricedBy(partner, basket) {
  if (basket.retailerId === partner.id) return;
  const message = `This basket was priced at another supermarket. Rebuild it for ${partner.name}.`;
  throw new ApiError(409, 'basket_stale', message);
}

async function replaceSlot(app, user, basketId, slotFor) {
  const { before, after } = await retrying(async () => {
    const record = await findBasket(app.db, user.id, basketId);
    assertEditable(record);
    const contents = { ...record.contents, slotNotice: null };
    const changed = { ...record, status: 'draft', slot: slotFor(record), contents };
    return { before: record, after: await saveBasket(app.db, changed) };
  });
  if (before.slot?.holdRef !== after.slot?.holdRef) await releaseHold(app, before);
  return after;
}

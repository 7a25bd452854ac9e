import { isOrdered } from '../../core/basket/week.js';
import { isAllOrdered } from '../../core/spend/summary.js';
import {
  assertEditable,
  findBasket,
  findWeekBaskets,
  retrying,
  saveBasket,
} from '../baskets/store.js';
import { ApiError } from '../errors.js';
import { asShopper, linkedPartner } from '../retailers/links.js';
import { releaseHold } from './holds.js';

const POSTCODE_CHANGED = 'Your postcode changed, so choose a new delivery slot.';

/** Secures the new hold, stores it on the basket, and only then lets the old one go. */
export async function reserveSlot(app, user, basketId, slotId) {
  const basket = await findBasket(app.db, user.id, basketId);
  assertEditable(basket);
  const { partner, link } = await linkedPartner(app, user);
  assertPricedBy(partner, basket);
  await assertWorthDelivering(app, basket);
  const slot = await asShopper(app, link, (token) =>
    partner.holdSlot({ token, slotId, postcode: user.postcode }),
  );
  let held;
  try {
    held = await replaceSlot(app, user, basketId, (record) => {
      assertPricedBy(partner, record);
      return slot;
    });
  } catch (error) {
    if (slot.holdRef !== basket.slot?.holdRef) {
      await releaseHold(app, { retailerId: partner.id, slot });
    }
    throw error;
  }
  // A change of postcode drops the slots stored before it. This catches one stored after it.
  if ((await postcodeOf(app.db, user.id)) === user.postcode) return held;
  await replaceSlot(app, user, basketId, ({ slot: now }) =>
    now?.holdRef === slot.holdRef ? null : now,
  );
  throw new ApiError(409, 'postcode_changed', POSTCODE_CHANGED);
}

async function postcodeOf(db, id) {
  const user = await db
    .selectFrom('users')
    .select('postcode')
    .where('id', '=', id)
    .executeTakeFirst();
  return user?.postcode;
}

export async function assertWorthDelivering(app, { userId, weekStart, contents }) {
  const hasOrder = (await findWeekBaskets(app.db, userId, weekStart)).some(isOrdered);
  if (!isAllOrdered(contents, hasOrder)) return;
  throw new ApiError(422, 'nothing_to_buy', 'Nothing more to buy: your order covers this week.');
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

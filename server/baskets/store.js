import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { isOrdered } from '../../core/basket/week.js';
import { cupboardNotesOf } from '../../core/cupboard/stock.js';
import { owned } from '../database/owned.js';
import { ApiError, notFound } from '../errors.js';
import { mapInTurns } from '../http/turns.js';
import { now } from '../time.js';

const MAX_ATTEMPTS = 40;
const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];
const HOLD_EXPIRED = 'Your delivery slot is no longer held, so its price has come off the total.';

/** Someone else changed the basket, or opened the week's draft, since it was read. */
export class StaleWrite extends ApiError {
  constructor() {
    super(409, 'basket_busy', 'This basket is being changed elsewhere. Try again.');
  }
}

/** Runs a read, change and save again until nobody has come in between. */
export async function retrying(attempt) {
  for (let count = 1; ; count += 1) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof StaleWrite) || count === MAX_ATTEMPTS) throw error;
      await pause(Math.random() * 5 * count);
    }
  }
}

export const withContents = (record, changes) => ({
  ...record,
  contents: { ...record.contents, ...changes },
});

export const withoutSlot = (record, slotNotice) =>
  record.slot ? { ...withContents(record, { slotNotice }), slot: null } : record;

// `purchases` and `cupboardNotes` are for server/household/, which reads them for itself.
function fromRow({ purchases, cupboardNotes, ...row }) {
  const record = {
    ...row,
    open: row.open === 1,
    slot: JSON.parse(row.slot),
    contents: JSON.parse(row.contents),
    sent: JSON.parse(row.sent),
  };
  const expired = record.open && record.slot?.holdExpiresAt <= now();
  return expired ? withoutSlot(record, HOLD_EXPIRED) : record;
}

const selectBaskets = (db, userId) => owned(db, 'baskets', userId).select().selectAll();

// A sent basket keeps its contents only in case its order fails, so lists leave them unread.
const selectListed = (db, userId) =>
  owned(db, 'baskets', userId)
    .select()
    .select(['id', 'userId', 'retailerId', 'weekStart', 'status', 'open', 'slot', 'orderId'])
    .select(['firstDay', 'sent', 'version', 'createdAt', 'updatedAt'])
    .select((eb) => eb.case().when('open', '=', 1).then(eb.ref('contents')).end().as('contents'));

export async function findBasket(db, userId, id) {
  const row = await selectBaskets(db, userId).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('basket');
  return fromRow(row);
}

/** The week's orders and its draft, oldest first. A failed basket that was taken over is left out. */
export async function findWeekBaskets(db, userId, weekStart) {
  const rows = await selectListed(db, userId)
    .where('weekStart', '=', weekStart)
    .where((eb) => eb.or([eb('open', '=', 1), eb('status', '<>', 'failed')]))
    .orderBy('createdAt')
    .execute();
  return mapInTurns(rows, fromRow);
}

export async function findOpenBaskets(db, userId) {
  return (await selectBaskets(db, userId).where('open', '=', 1).execute()).map(fromRow);
}

/** Where the user's drafts are, without reading them. Unsent ones pile up over the years. */
export const listOpenBaskets = (db, userId) =>
  owned(db, 'baskets', userId)
    .select()
    .select(['id', 'retailerId', 'weekStart', 'slot'])
    .where('open', '=', 1)
    .execute();

export const newBasket = (userId, weekStart) => ({
  id: randomUUID(),
  userId,
  weekStart,
  firstDay: weekStart,
  open: true,
  slot: null,
  contents: null,
  orderId: null,
  version: 0,
  createdAt: now(),
});

/** Stores a record unless the stored one has moved on, and answers with the new version. */
export async function saveBasket(db, record) {
  const saved = { ...record, version: record.version + 1, updatedAt: now() };
  const row = {
    ...saved,
    open: saved.open ? 1 : 0,
    slot: saved.slot && JSON.stringify(saved.slot),
    contents: JSON.stringify(saved.contents),
    sent: saved.open ? null : JSON.stringify(saved.sent),
    // Left as stored when a sent basket only changes status.
    purchases: saved.open ? null : JSON.stringify(saved.purchases),
    cupboardNotes: JSON.stringify(cupboardNotesOf(saved.contents)),
  };
  const { id, userId, ...changes } = row;
  const baskets = owned(db, 'baskets', userId);
  const write =
    record.version === 0
      ? baskets.insert(row)
      : baskets.update(changes).where('id', '=', id).where('version', '=', record.version);
  const written = await write
    .returning('id')
    .executeTakeFirst()
    .catch((error) => {
      if (!UNIQUE_VIOLATIONS.includes(error.code)) throw error;
    });
  if (!written) throw new StaleWrite();
  return saved;
}

export function assertEditable(record) {
  if (record.open) return;
  const message = isOrdered(record)
    ? "This basket has been sent to the supermarket, so it can't be changed"
    : "This basket's shopping has moved to the week's newer basket";
  throw new ApiError(409, 'basket_locked', message);
}

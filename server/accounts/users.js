import { randomUUID } from 'node:crypto';
import { DEFAULT_SERVINGS } from '../../core/servings.js';
import { now } from '../time.js';

/** The User record of a row, without its secrets. */
export const toUser = (row) => ({
  id: row.id,
  email: row.email,
  role: row.role,
  postcode: row.postcode,
  defaultServings: row.defaultServings,
  spendLimitPence: row.spendLimitPence,
  dietDefaults: JSON.parse(row.dietDefaults),
  weekStartsOn: row.weekStartsOn,
  hasPassword: row.passwordHash !== null,
  createdAt: row.createdAt,
});

export const findUserRow = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Adds a cook and returns the row, or nothing if the address already has an account. */
export const insertUser = (db, { email, passwordHash = null }) =>
  db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      emailProven: 0,
      passwordHash,
      role: 'cook',
      defaultServings: DEFAULT_SERVINGS,
      dietDefaults: '[]',
      createdAt: now(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateUserRow = (db, userId, values) =>
  db.updateTable('users').set(values).where('id', '=', userId).returningAll().executeTakeFirst();

/** Saves only the given fields, so that two devices changing different ones both succeed. */
export async function updateProfile(db, user, changes) {
  const values = { ...changes };
  if ('defaultServings' in changes) values.defaultServings ??= DEFAULT_SERVINGS;
  if ('weekStartsOn' in changes) values.weekStartsOn ??= 1;
  if ('dietDefaults' in changes) values.dietDefaults = JSON.stringify(changes.dietDefaults ?? []);
  if (Object.keys(values).length === 0) return user;
  const row = await updateUserRow(db, user.id, values);
  return row && toUser(row);
}

/** Says whether the address has an account. */
export async function grantEditor(db, email) {
  const row = await findUserRow(db, email);
  if (row) await updateUserRow(db, row.id, { role: 'editor' });
  return Boolean(row);
}

/** Every other table's rows follow the user's by cascade. */
export const deleteUser = (db, user) =>
  db.transaction().execute(async (trx) => {
    await trx.deleteFrom('oneTimeCodes').where('email', '=', user.email).execute();
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
  });

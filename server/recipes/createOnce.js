import { hash } from 'node:crypto';
import { owned } from '../database/owned.js';
import { lockUser } from '../database/transactions.js';
import { ApiError } from '../errors.js';

/**
 * Runs `create(db, body)` once for each Idempotency-Key of an editor. A repeat gets the first answer.
 * One with other fields is refused, with that answer as `made`, so that the caller can edit it.
 */
export function createOnce(db, create, { user, headers, body }) {
  const key = headers['idempotency-key'];
  if (!key) return create(db, body);

  const fieldsHash = hash('sha256', JSON.stringify(body));
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, user.id);
    const keys = owned(trx, 'creationKeys', user.id);
    const earlier = await keys.select().selectAll().where('key', '=', key).executeTakeFirst();
    if (earlier) {
      const made = JSON.parse(earlier.made);
      if (earlier.fieldsHash === fieldsHash) return made;
      const message = 'That Idempotency-Key was used with other details';
      throw new ApiError(409, 'key_reused', message, { made });
    }

    const made = await create(trx, body);
    await keys.insert({ key, fieldsHash, made: JSON.stringify(made) }).execute();
    return made;
  });
}

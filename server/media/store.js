import { createHash } from 'node:crypto';
import { ApiError, notFound } from '../errors.js';
import { now } from '../time.js';
import { preparePicture } from './pictures.js';

/**
 * Stores a picture, given as a path or as bytes, in the database, where every server can serve it.
 * Returns its `imageKey`, which is a hash of the picture, so a retried upload stores nothing twice.
 */
export async function savePicture(db, source) {
  const { full, thumb } = await preparePicture(source);
  const key = createHash('sha256').update(full).digest('hex').slice(0, 32);
  await db
    .insertInto('media')
    .values({ key, full, thumb, createdAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return key;
}

/** `size` is 'full' or 'thumb'. */
export async function readPicture(db, key, size) {
  const row = await db
    .selectFrom('media')
    .select(size)
    .where('key', '=', key)
    .executeTakeFirstOrThrow(() => notFound('picture'));
  return row[size];
}

export async function assertPictureExists(db, key) {
  if (!key) return;
  await db
    .selectFrom('media')
    .select('key')
    .where('key', '=', key)
    .executeTakeFirstOrThrow(
      () => new ApiError(422, 'unknown_picture', "That picture can't be found. Choose it again."),
    );
}

import { createHash } from 'node:crypto';
import { ApiError, notFound } from '../errors.js';
import { now } from '../time.js';

/**
 * Stores a prepared picture in the database, where every server can serve it, and returns its
 * `imageKey`. The key is a hash of the picture, so a retried upload stores nothing twice.
 */
export async function storePicture(db, { full, thumb }) {
  const key = createHash('sha256').update(full).digest('hex').slice(0, 32);
  await db
    .insertInto('media')
    .values({ key, full, thumb, createdAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return key;
}

/** Prepares and stores a picture that the server drew. Only then does it need to load sharp. */
export async function savePicture(db, bytes) {
  const { preparePicture } = await import('./pictures.js');
  return storePicture(db, await preparePicture(bytes));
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

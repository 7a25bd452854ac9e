import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode the same accented letter.
const normalised = (secret) => secret.normalize('NFKC');

/** An argon2id hash of a password or one-time code. */
export const hashSecret = (secret) => hash(normalised(secret));

/** With no hash to check, does the same work, so that timing doesn't show who has an account. */
export async function secretMatches(storedHash, secret) {
  if (storedHash) return verify(storedHash, normalised(secret));
  await hashSecret(secret);
  return false;
}

import { randomBytes } from 'node:crypto';

/** An unguessable key that is safe in a URL. */
export const randomKey = () => randomBytes(24).toString('base64url');

// Instants are stored as ISO text in UTC, which sorts in time order.
export const now = () => new Date().toISOString();
export const minutesFromNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

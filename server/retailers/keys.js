import { randomBytes } from 'node:crypto';

/** An unguessable key that is safe in a URL. */
export const randomKey = () => randomBytes(24).toString('base64url');

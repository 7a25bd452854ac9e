import { z } from 'zod';

/** Trimmed text of at most `max` characters. `label` starts the message: "The title". */
export const textUpTo = (label, max) =>
  z.string(`${label} must be text`).trim().max(max, `${label} can have at most ${max} characters`);

/** Like textUpTo, but missing or blank text is refused with `whenBlank`. */
export const requiredText = (label, max, whenBlank) =>
  z
    .string(whenBlank)
    .trim()
    .min(1, whenBlank)
    .max(max, `${label} can have at most ${max} characters`);

export function wholeNumber(label, min, max) {
  const message = `${label} must be a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

/** A field that may be left out or null, and is null in both cases. */
export const orNull = (schema) => schema.nullable().default(null);

export const idSchema = (whenMissing) => requiredText('An id', 100, whenMissing);

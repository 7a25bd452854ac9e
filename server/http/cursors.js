import { z } from 'zod';

const MESSAGE = 'That page of the list is out of date. Start again from the top.';

const encode = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

function decode(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** A cursor holds the last item's place in the order, so edits between pages skip or repeat nothing. */
export const cursorSchema = (...parts) =>
  z
    .string(MESSAGE)
    .transform((cursor) => (cursor === '' ? undefined : decode(cursor)))
    .refine((position) => z.tuple(parts).optional().safeParse(position).success, MESSAGE)
    .optional();

/** The first `limit` of `rows` as a list, with a cursor if there are more. */
export function pageOf(rows, { limit, toItem, positionOf }) {
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: rows.length > limit ? encode(positionOf(rows[limit - 1])) : null,
  };
}

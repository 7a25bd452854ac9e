// A full disk or quota, and a write that the disk refused, in either database or a plain file.
const STORAGE_CODE = /^(53100|58030|SQLITE_FULL|SQLITE_IOERR\w*|ENOSPC|EDQUOT|EFBIG)$/;
// Socket failures; PostgreSQL's connection, resource, time-out and shutdown classes; a locked file.
const OUTAGE_CODE =
  /^(E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$|08|25P03|53|57|SQLITE_BUSY)/;
// pg gives these no code.
const OUTAGE_MESSAGE = /^Connection terminated|is not queryable$|when trying to connect$/;

export const isStorageFault = (error) => STORAGE_CODE.test(error.code);

/** Whether the database is away, stalled or out of room, so that a later try may work. */
export const isDatabaseOutage = (error) =>
  isStorageFault(error) || OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);

/** Queries on one user's rows of a table. This is the only place that scopes a query to its owner. */
export function owned(db, table, userId) {
  const theirs = (query) => query.where(`${table}.userId`, '=', userId);
  return {
    /** Add the columns: `.selectAll()` or `.select([...])`. */
    select: () => theirs(db.selectFrom(table)),
    insert: (values) => db.insertInto(table).values({ ...values, userId }),
    update: (values) => theirs(db.updateTable(table).set(values)),
    delete: () => theirs(db.deleteFrom(table)),
  };
}

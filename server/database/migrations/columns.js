export const primaryKey = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();

/** For `userId`: the row goes when its owner's account does. */
export const owner = (column) => column.notNull().references('users.id').onDelete('cascade');

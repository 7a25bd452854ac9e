import { owner, primaryKey, required } from './columns.js';

export async function up(db) {
  await createLinkTables(db);
  await createStandInTables(db);
  const owned = ['linkStates', 'standInSignIns', 'standInTokens', 'standInHolds', 'standInOrders'];
  for (const table of owned) {
    await db.schema.createIndex(`${table}ByUser`).on(table).column('userId').execute();
  }
}

async function createLinkTables(db) {
  await db.schema
    .createTable('retailerLinks')
    .addColumn('userId', 'text', (column) => owner(column).primaryKey())
    .addColumn('retailerId', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('token', 'text')
    .addColumn('linkedAt', 'text', required)
    .execute();

  await db.schema
    .createTable('linkStates')
    .addColumn('state', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('retailerId', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
}

// What a real supermarket would keep on its own side. Only server/retailers/standIn reads these.
async function createStandInTables(db) {
  const shopperTable = (name, key) =>
    db.schema
      .createTable(name)
      .addColumn(key, 'text', primaryKey)
      .addColumn('partnerId', 'text', required)
      .addColumn('userId', 'text', owner);

  await shopperTable('standInSignIns', 'id')
    .addColumn('state', 'text', required)
    .addColumn('redirectUri', 'text', required)
    .addColumn('code', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await shopperTable('standInTokens', 'token').addColumn('expiresAt', 'text', required).execute();

  await db.schema
    .createTable('standInSlots')
    .addColumn('id', 'text', primaryKey)
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('pricePence', 'integer', required)
    .addColumn('capacity', 'integer', required)
    .execute();

  await shopperTable('standInHolds', 'holdRef')
    .addColumn('slotId', 'text', (column) => column.notNull().references('standInSlots.id'))
    .addColumn('expiresAt', 'text', required)
    .addColumn('booked', 'integer', required)
    .execute();
  await db.schema.createIndex('standInHoldsBySlot').on('standInHolds').column('slotId').execute();

  await shopperTable('standInOrders', 'attemptId')
    .addColumn('ref', 'text', required)
    .addColumn('checkoutKey', 'text', (column) => column.notNull().unique())
    .addColumn('holdRef', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('receipt', 'text', required)
    .execute();
}

import { owner, primaryKey, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('chefs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('displayName', 'text', required)
    .addColumn('bio', 'text', required)
    .addColumn('imageKey', 'text')
    .addColumn('updatedAt', 'text', required)
    .execute();

  await db.schema
    .createTable('recipes')
    .addColumn('id', 'text', primaryKey)
    .addColumn('chefId', 'text', (column) => column.references('chefs.id'))
    .addColumn('title', 'text', required)
    .addColumn('summary', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('tags', 'text', required)
    .addColumn('baseServings', 'integer', required)
    .addColumn('prepMin', 'integer', required)
    .addColumn('cookMin', 'integer', required)
    .addColumn('imageKey', 'text')
    .addColumn('status', 'text', required)
    .addColumn('nutritionPerServing', 'text')
    .addColumn('updatedAt', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('ingredients', 'text', required)
    .addColumn('steps', 'text', required)
    .execute();
  await db.schema.createIndex('recipesByRevision').on('recipes').column('revision').execute();
  await db.schema.createIndex('recipesByChef').on('recipes').column('chefId').execute();

  // One row, which counts the edits made to chefs and recipes.
  await db.schema.createTable('recipeEdits').addColumn('revision', 'integer', required).execute();
  await db.insertInto('recipeEdits').values({ revision: 0 }).execute();

  await db.schema
    .createTable('favourites')
    .addColumn('userId', 'text', owner)
    .addColumn('recipeId', 'text', (column) => column.notNull().references('recipes.id'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('favouritesKey', ['userId', 'recipeId'])
    .execute();
}

import { groupBy } from '../../core/lists.js';
import { foldText } from '../../core/terms.js';
import { mapInTurns } from '../http/turns.js';
import { selectWithIngredients, toRecipeWithIngredients } from './rows.js';
import { searchTextOf } from './search.js';

function toEntry(row) {
  const recipe = toRecipeWithIngredients(row);
  const { ingredients, ...summary } = recipe;
  return {
    recipe,
    summary,
    revision: row.revision,
    sortKey: `${foldText(recipe.title).slice(0, 200)} \t${recipe.id}`,
    searchText: searchTextOf(recipe),
  };
}

function createIndex(db) {
  const byId = new Map();
  let byStatus = new Map();
  let revision = 0;

  return async function current() {
    const rows = await selectWithIngredients(db.selectFrom('recipes'))
      .select('recipes.revision')
      .where('recipes.revision', '>', revision)
      .execute();
    const entries = await mapInTurns(rows, toEntry);

    // A slower read may bring rows that a later one has already replaced.
    const news = entries.filter((one) => one.revision > (byId.get(one.recipe.id)?.revision ?? 0));
    if (news.length === 0) return byStatus;
    for (const entry of news) {
      byId.set(entry.recipe.id, entry);
      revision = Math.max(revision, entry.revision);
    }
    const inOrder = [...byId.values()].sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
    byStatus = groupBy(inOrder, ({ recipe }) => recipe.status).set('all', inOrder);
    return byStatus;
  };
}

const indexes = new WeakMap();

/**
 * The recipes of a status, or 'all', in title order, as `{recipe, summary, sortKey, searchText}`. They
 * are kept in memory, and stay the same objects until an edit. Each read first asks the database for
 * rows edited since the last one, so another server's edits show at once. Recipes are never deleted.
 */
export async function indexedRecipes(db, status) {
  if (!indexes.has(db)) indexes.set(db, createIndex(db));
  return (await indexes.get(db)()).get(status) ?? [];
}

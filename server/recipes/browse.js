import { matchesChip } from '../../core/recipes.js';
import { pageOf } from '../http/cursors.js';
import { priceRecipes } from './pricing.js';
import { indexedRecipes } from './recipeIndex.js';
import { rankerFor } from './search.js';

// A hit is `{entry, rank}`, with its `price` once that is known. Lower ranks come first.

const FROM_THE_START = [-Infinity, ''];
const PART_PRICED_RANK = 1e12;

const costRankOf = ({ addsPence, unpricedCount }) =>
  (addsPence ?? PART_PRICED_RANK) + (unpricedCount === 0 ? 0 : PART_PRICED_RANK);

function hitsFor(entries, { tag, ids, q }) {
  const wanted = ids && new Set(ids);
  const rankOf = rankerFor(q, entries);
  const hits = [];
  for (const entry of entries) {
    const { recipe, searchText } = entry;
    if (wanted && !wanted.has(recipe.id)) continue;
    const rank = tag.every((chip) => matchesChip(recipe, chip)) ? rankOf(searchText) : null;
    if (rank !== null) hits.push({ entry, rank });
  }
  return hits;
}

/** The sort is stable, so equal ranks stay in title order. */
const rankedAfter = ([afterRank, afterKey], hits) =>
  hits
    .filter(
      ({ rank, entry }) => rank > afterRank || (rank === afterRank && entry.sortKey > afterKey),
    )
    .sort((a, b) => a.rank - b.rank);

/** Hits with their prices, and the `weekPence` that those would be added to. */
async function priced(app, user, hits, { pricedFor, servings = user.defaultServings }) {
  if (!pricedFor) return { hits };
  const recipes = hits.map(({ entry }) => entry.recipe);
  const { prices, weekPence } = await priceRecipes(app, user, pricedFor, recipes, servings);
  return { hits: hits.map((hit, at) => ({ ...hit, price: prices[at] })), weekPence };
}

const byCost = (hit) => ({ ...hit, rank: costRankOf(hit.price) });

/** One page of recipe summaries for a query that has passed `browseQuery`. */
export async function browse(app, user, query) {
  const { status, limit, cursor = FROM_THE_START, sort } = query;
  const entries = await indexedRecipes(app.db, status);
  const found = hitsFor(entries, query);
  // Only the order by cost needs more than a page to be priced.
  const wanted = sort ? found : rankedAfter(cursor, found).slice(0, limit + 1);
  const { hits, weekPence } = await priced(app, user, wanted, query);
  const page = pageOf(sort ? rankedAfter(cursor, hits.map(byCost)) : hits, {
    limit,
    toItem: ({ entry, price }) => ({ ...entry.summary, ...price }),
    positionOf: ({ entry, rank }) => [rank, entry.sortKey],
  });
  return { ...page, catalogueEmpty: entries.length === 0, weekPence };
}

import { matchesChip } from '../../core/recipes.js';
import { foldText } from '../../core/terms.js';
import { pageOf } from '../http/cursors.js';
import { selectSummary, toSummary } from './rows.js';
import { rankerFor, searchTextOf } from './search.js';

function toEntry(row) {
  const summary = toSummary(row);
  return {
    summary,
    revision: row.revision,
    sortKey: `${foldText(summary.title).slice(0, 200)} \t${summary.id}`,
    searchText: searchTextOf(summary, JSON.parse(row.ingredients)),
  };
}

/**
 * Every recipe's summary, in title order, kept in memory. Each read first asks the database for
 * rows edited since the last one, so another server's edits show at once. Recipes are never deleted.
 */
function createSummaries(db) {
  const byId = new Map();
  let inOrder = [];
  let revision = 0;

  return async function current() {
    const rows = await selectSummary(db.selectFrom('recipes'))
      .select(['recipes.revision', 'recipes.ingredients'])
      .where('recipes.revision', '>', revision)
      .execute();

    // A slower read may bring rows that a later one has already replaced.
    const news = rows.filter((row) => row.revision > (byId.get(row.id)?.revision ?? 0));
    if (news.length === 0) return inOrder;
    for (const row of news) {
      byId.set(row.id, toEntry(row));
      revision = Math.max(revision, row.revision);
    }
    inOrder = [...byId.values()].sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
    return inOrder;
  };
}

/** Returns `browse({status, chips, query, limit, after})`, which gives one page of summaries. */
export function createBrowser(db) {
  const currentSummaries = createSummaries(db);

  return async function browse({ status, chips, query, limit, after = [0, ''] }) {
    const [afterRank, afterKey] = after;
    const rankOf = rankerFor(query);
    const hits = [];
    let unbeatable = 0;
    let catalogueEmpty = true;

    for (const { summary, sortKey, searchText } of await currentSummaries()) {
      if (status !== 'all' && summary.status !== status) continue;
      catalogueEmpty = false;
      if (!chips.every((chip) => matchesChip(summary, chip))) continue;
      const rank = rankOf(searchText);
      if (rank > afterRank || (rank === afterRank && sortKey > afterKey)) {
        hits.push({ rank, sortKey, summary });
        // Nothing later can come before a hit of the best rank left, so a page of those is enough.
        if (rank === afterRank && (unbeatable += 1) > limit) break;
      }
    }

    // The sort is stable, so equal ranks stay in title order.
    hits.sort((a, b) => a.rank - b.rank);
    const page = pageOf(hits, {
      limit,
      toItem: (hit) => hit.summary,
      positionOf: (hit) => [hit.rank, hit.sortKey],
    });
    return { ...page, catalogueEmpty };
  };
}

import { groupBy } from '../../core/basket/lines.js';

const lineRows = (lines, fold) => lines.map(({ id }) => ({ type: 'line', key: id, fold }));

const section = (key, title, lines) =>
  lines.length > 0 ? [{ type: 'section', key, title }, ...lineRows(lines)] : [];

function folded(fold, title, lines, openFolds) {
  if (lines.length === 0) return [];
  const open = Boolean(openFolds[fold]);
  const grownCount = lines.filter((line) => line.needGrew).length;
  const head = { type: 'fold', key: fold, title, count: lines.length, grownCount, open };
  return open ? [head, ...lineRows(lines, fold)] : [head];
}

/** The folded group that one of a draft's lines belongs in, if any. */
export function foldOf(draft, line) {
  if (draft.removedLines.includes(line)) return 'removed';
  if (draft.coveredLines.includes(line)) return 'ordered';
  return line.haveAlready ? 'have' : undefined;
}

/**
 * The Basket's list: lines by recipe, then extras, then the folded groups. Rows name their lines
 * and hold no figures, so a change of quantity leaves the list as it is.
 */
export function basketRows(draft, openFolds) {
  if (!draft) return [];
  const byRecipe = groupBy(
    draft.lines.filter((line) => !line.haveAlready),
    (line) => line.recipeId,
  );
  const titles = new Map(draft.meals.map(({ recipeId, title }) => [recipeId, title]));
  const owned = draft.lines.filter((line) => line.haveAlready);
  return [
    ...[...titles].flatMap(([id, title]) => section(id, title, byRecipe.get(id) ?? [])),
    ...section('extras', 'Extras', byRecipe.get(null) ?? []),
    ...folded('have', 'Already have', owned, openFolds),
    ...folded('removed', 'Removed', draft.removedLines, openFolds),
    ...folded('ordered', 'Already ordered', draft.coveredLines, openFolds),
  ];
}

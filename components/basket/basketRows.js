import { groupBy } from '../../core/lists.js';
import { ATTENTION } from './attention';

const FOLD_TITLES = { have: 'Already have', removed: 'Removed', ordered: 'Already ordered' };

const lineRows = (lines, group) =>
  lines.map(({ id }) => ({ type: 'line', key: `${group} ${id}`, lineId: id, group }));

const section = (key, title, lines = []) =>
  lines.length > 0 ? [{ type: 'section', key, title }, ...lineRows(lines, 'main')] : [];

function folded(fold, lines, open = false) {
  if (lines.length === 0) return [];
  const grownCount = lines.filter((line) => line.needGrew).length;
  const title = FOLD_TITLES[fold];
  const head = { type: 'fold', key: fold, title, count: lines.length, grownCount, open };
  return open ? [head, ...lineRows(lines, fold)] : [head];
}

/** Only the lines of one kind of ATTENTION, or null when there are none. */
export function attentionRows(shown, kind) {
  const lines =
    shown && kind ? ATTENTION[kind].linesIn(shown.main.filter((line) => !line.removed)) : [];
  return lines.length > 0
    ? [
        { type: 'only', key: 'only', title: ATTENTION[kind].label(lines.length) },
        ...lineRows(lines, 'main'),
      ]
    : null;
}

/**
 * The Basket's list: lines by recipe, then extras, then the folded groups. Rows name their lines
 * and hold no figures, so changing a line leaves the list as it is.
 */
export function basketRows(shown, meals, openFolds) {
  if (!shown) return [];
  const byRecipe = groupBy(shown.main, (line) => line.recipeId);
  const titles = new Map(meals.map(({ recipeId, title }) => [recipeId, title]));
  return [
    ...[...titles].flatMap(([id, title]) => section(id, title, byRecipe.get(id))),
    ...section('extras', 'Extras', byRecipe.get(null)),
    ...Object.keys(FOLD_TITLES).flatMap((fold) => folded(fold, shown[fold], openFolds[fold])),
  ];
}

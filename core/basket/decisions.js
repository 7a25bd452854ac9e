import { hasGrown } from '../amounts.js';
import { groupBy, unique } from '../lists.js';
import { isOutgrown } from './handQuantity.js';

/**
 * A decision is what the user said about one need, and is kept under the need's id. It has any of:
 *
 * - `product`, one that they swapped to or found by hand;
 * - `byHand`, a quantity that they set, with `countedProduct`, the product that they counted;
 * - `haveAlready`, and `fromCupboard` if that accepted our suggestion. Without it, the recipes'
 *   pantry flags decide;
 * - `useExtra`, the `{id, productId}` of an extra that the need is taken from;
 * - `removed`;
 * - `asideFor`, the need's `{amounts, recipeIds}` when it was removed or marked as had.
 *
 * A decision outlives its need, so that it comes back with the meal.
 */
const NO_DECISION = Object.freeze({});

export const decisionOn = (need, decisions) => decisions[need.id] ?? NO_DECISION;

export function productFor(need, decisions) {
  const { product, countedProduct } = decisionOn(need, decisions);
  return product ?? countedProduct ?? need.product;
}

export const isPutAside = (decision) => Boolean(decision.haveAlready || decision.removed);

const recipeIdsOf = (need, mealsById) =>
  unique(need.uses.map((use) => mealsById.get(use.entryId).recipeId));

export const asideFor = (need, mealsById) => ({
  amounts: need.amounts,
  recipeIds: recipeIdsOf(need, mealsById),
});

/** Whether the week wants more of something put aside than it did then, or wants it for another recipe. */
export function hasOutgrownAside(need, decisions, mealsById) {
  const { asideFor: then, fromCupboard } = decisionOn(need, decisions);
  // The cupboard is checked against the need as it is now.
  if (fromCupboard) return false;
  if (!then) return hasGrown(need.amounts, need.firstAmounts ?? need.amounts);
  return (
    hasGrown(need.amounts, then.amounts) ||
    recipeIdsOf(need, mealsById).some((id) => !then.recipeIds.includes(id))
  );
}

/** Decisions after `change(decision, needId)`, less the fields and decisions that it left empty. */
export function mapDecisions(decisions, change) {
  const changed = Object.entries(decisions).map(([id, decision]) => {
    const fields = Object.entries(change(decision, id)).filter(([, value]) => value != null);
    return [id, fields];
  });
  return Object.fromEntries(
    changed
      .filter(([, fields]) => fields.length > 0)
      .map(([id, fields]) => [id, Object.fromEntries(fields)]),
  );
}

/** Decisions with some `changed` ones in their places, less the fields and decisions that are empty. */
export function withDecisions(decisions, changed) {
  const kept = mapDecisions(changed, (decision) => decision);
  const all = { ...decisions, ...kept };
  for (const id of Object.keys(changed)) if (!kept[id]) delete all[id];
  return all;
}

export const withoutProducts = (decisions) =>
  mapDecisions(decisions, ({ product, countedProduct, ...decision }) => decision);

/** What a top-up keeps of a sent basket's decisions. */
export const putAsideIn = (decisions) =>
  mapDecisions(decisions, ({ product, countedProduct, byHand, useExtra, ...decision }) => decision);

/** What a need that is new to the basket takes over from the others, if anything. */
function inherited(need, { renamed, sharing }, decisions) {
  // An editor, or a later release, may have changed the term of the same ingredient.
  const former = renamed.find(({ name }) => name === need.name);
  if (former) return decisions[former.id];

  const others = (sharing.get(need.product?.productId) ?? []).map((one) =>
    decisionOn(one, decisions),
  );
  if (others.length === 0 || !others.every(isPutAside)) return undefined;
  const { haveAlready, fromCupboard, removed } = others[0];
  return { haveAlready, fromCupboard, removed, asideFor: { amounts: [], recipeIds: [] } };
}

/** The decisions that hold for newly built `needs`, given the `previous` draft's and those `asOrdered`. */
export function decisionsFor(needs, previous, asOrdered) {
  const [ids, earlierIds] = [needs, previous.needs].map(
    (list) => new Set(list.map(({ id }) => id)),
  );
  const kin = {
    renamed: previous.needs.filter(({ id }) => !ids.has(id)),
    sharing: groupBy(
      needs.filter((need) => earlierIds.has(need.id) && productFor(need, previous.decisions)),
      (need) => productFor(need, previous.decisions).productId,
    ),
  };
  const decisions = { ...previous.decisions };
  for (const need of needs.filter(({ id }) => !earlierIds.has(id))) {
    decisions[need.id] ??= inherited(need, kin, previous.decisions) ?? decisionOn(need, asOrdered);
  }
  return mapDecisions(decisions, (decision) =>
    decision.byHand && isOutgrown(decision.byHand, needs)
      ? { ...decision, byHand: null, countedProduct: null }
      : decision,
  );
}

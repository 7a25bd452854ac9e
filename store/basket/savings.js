import { isExtra } from '../../core/basket/items.js';
import { addPlanEntry, removePlanEntry } from '../plan';
import { buildBasket, editDraft, reserveSlot } from './actions';
import { selectDraft } from './selectors';

// A saving is `(weekStart) => action`, and that action resolves to the one that takes it back.

const editAndWait = (weekStart, edits) => async (dispatch) =>
  dispatch(editDraft(weekStart, edits)).saved;

export const takeEdits = (edits) => (weekStart) => async (dispatch) => {
  const { undo, saved } = dispatch(editDraft(weekStart, edits));
  await saved;
  return editAndWait(weekStart, undo);
};

export const takeSlot = (slotId) => () => async (dispatch, getState) => {
  const { id, slot } = selectDraft(getState());
  await dispatch(reserveSlot(id, slotId));
  return reserveSlot(id, slot.id);
};

export const dropMeal = (meal) => (weekStart) => async (dispatch, getState) => {
  // A change of need ends a quantity set by hand, so Undo sets those again.
  const byHand = selectDraft(getState()).items.filter((i) => !isExtra(i) && i.handQty !== null);
  await dispatch(removePlanEntry(meal.id));
  const { recipe, date, servings } = meal;
  const putBack = addPlanEntry({ recipe, date, servings });
  await dispatch(buildBasket(weekStart)).catch(async (error) => {
    await dispatch(putBack);
    throw error;
  });

  return async () => {
    await dispatch(putBack);
    const { items } = await dispatch(buildBasket(weekStart));
    const edits = byHand
      .filter(({ id }) => items.some((item) => item.id === id && item.handQty === null))
      .map(({ id, product, picked, handQty }) => ({
        itemIds: [id],
        product,
        picked,
        qty: handQty,
      }));
    if (edits.length > 0) await dispatch(editAndWait(weekStart, edits));
  };
};

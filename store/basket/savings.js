import { isExtra } from '../../core/basket/items.js';
import { addPlanEntry, removePlanEntry } from '../plan';
import { buildBasket, editDraft, reserveSlot } from './actions';
import { selectDraft, selectWeekStart } from './selectors';

// Each saving here resolves to the action that takes it back.

const rebuild = () => (dispatch, getState) => dispatch(buildBasket(selectWeekStart(getState())));

const editAndWait = (edits) => async (dispatch) => dispatch(editDraft(edits)).saved;

export const takeEdits = (edits) => async (dispatch) => {
  const { undo, saved } = dispatch(editDraft(edits));
  await saved;
  return editAndWait(undo);
};

export const takeSlot = (slotId) => async (dispatch, getState) => {
  const { id, slot } = selectDraft(getState());
  await dispatch(reserveSlot(id, slotId));
  return reserveSlot(id, slot.id);
};

export const dropMeal = (meal) => async (dispatch, getState) => {
  // A change of need ends a quantity set by hand, so Undo sets those again.
  const byHand = selectDraft(getState()).items.filter((i) => !isExtra(i) && i.handQty !== null);
  await dispatch(removePlanEntry(meal.id));
  const { recipe, date, servings } = meal;
  const putBack = addPlanEntry({ recipe, date, servings });
  await dispatch(rebuild()).catch(async (error) => {
    await dispatch(putBack);
    throw error;
  });

  return async () => {
    await dispatch(putBack);
    const { items } = await dispatch(rebuild());
    const edits = byHand
      .filter(({ id }) => items.some((item) => item.id === id && item.handQty === null))
      .map(({ id, product, picked, handQty }) => ({
        itemIds: [id],
        product,
        picked,
        qty: handQty,
      }));
    if (edits.length > 0) await dispatch(editAndWait(edits));
  };
};

/** A saving offered on an estimate needs the basket that the estimate stands for. */
export const afterBuilding = (saving) => async (dispatch) => {
  await dispatch(rebuild());
  return dispatch(saving);
};

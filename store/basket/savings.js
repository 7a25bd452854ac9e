import { removePlanEntry, restorePlanEntry } from '../plan';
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

export const dropMeal = (meal) => (weekStart) => async (dispatch) => {
  await dispatch(removePlanEntry(meal.id));
  await dispatch(buildBasket(weekStart)).catch(async (error) => {
    await dispatch(restorePlanEntry(meal.id));
    throw error;
  });
  return async () => {
    await dispatch(restorePlanEntry(meal.id));
    await dispatch(buildBasket(weekStart));
  };
};

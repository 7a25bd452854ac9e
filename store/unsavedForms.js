import { createSlice } from '@reduxjs/toolkit';

/**
 * The editor's forms that hold unsaved changes, each under its own `key`, as
 * `{key, kind, record, savedValues, values, unanswered}`. `kind` is 'recipe' or 'chef', `record`
 * is what the server last gave, and `unanswered` lists the saves whose outcome isn't known.
 */
export const unsavedFormsSlice = createSlice({
  name: 'unsavedForms',
  initialState: {},
  reducers: {
    formKept(state, { payload: form }) {
      state[form.key] = form;
    },
    formDropped(state, { payload: key }) {
      delete state[key];
    },
    formsRecovered: (state, { payload: forms }) => ({ ...forms, ...state }),
  },
});

export const { formKept, formDropped, formsRecovered } = unsavedFormsSlice.actions;

export const selectUnsavedForms = (state) => state.unsavedForms;

/** The unsaved form of one record or, without an `id`, of a new one. */
export const selectUnsavedForm = (state, kind, id) =>
  Object.values(state.unsavedForms).find((form) => form.kind === kind && form.record.id === id);

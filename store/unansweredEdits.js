import { createAction, nanoid } from '@reduxjs/toolkit';
import { isTemporary } from '../api/errors';
import { createQueue } from '../api/queue';

/**
 * The one way that a slice holds edits which the server has yet to answer. They wait in its
 * `unanswered` list, apart from what is confirmed, and selectors lay them over that. So a tap shows
 * at once, and rolling it back is only dropping it. Requests go one at a time in the order of the
 * taps, so the latest intent wins.
 *
 * `send(edits, state)` makes the request for what `nextBatch(unanswered)` picks. With `waitsOffline`,
 * an edit that couldn't be sent stays for `sendAll`; otherwise any failure rolls it back.
 */
export function unansweredEdits(name, { send, nextBatch = ([first]) => [first], waitsOffline }) {
  const made = createAction(`${name}/editMade`);
  const saved = createAction(`${name}/editsSaved`);
  const dropped = createAction(`${name}/editsDropped`);
  const inOrder = createQueue();
  const select = (state) => state[name].unanswered;

  /** Sends batches until the edit with `key` is answered, or with none, until all are. */
  async function sendUpTo(key, dispatch, getState) {
    const isAwaited = (edit) => edit.key === key;
    let reply;
    while (select(getState()).some((edit) => !key || isAwaited(edit))) {
      const edits = nextBatch(select(getState()));
      try {
        reply = await send(edits, getState());
        dispatch(saved({ edits, reply }));
      } catch (error) {
        if (waitsOffline && isTemporary(error)) throw error;
        dispatch(dropped({ edits }));
        if (edits.some(isAwaited)) throw { ...error, edits };
      }
    }
    return reply;
  }

  function forget(state, edits) {
    state.unanswered = state.unanswered.filter(
      ({ key }) => !edits.some((edit) => edit.key === key),
    );
  }

  return {
    made,
    saved,
    select,
    /** For reads, which must not overtake an edit. */
    inOrder,

    /** The slice's `extraReducers`. `onSaved(state, {edits, reply})` confirms what the server took. */
    reducers:
      ({ onMade, onSaved }) =>
      (builder) =>
        builder
          .addCase(made, (state, { payload }) => {
            state.unanswered.push(payload);
            onMade?.(state, payload);
          })
          .addCase(dropped, (state, { payload }) => forget(state, payload.edits))
          .addCase(saved, (state, { payload }) => {
            forget(state, payload.edits);
            onSaved(state, payload);
          }),

    /** Shows an edit and sends it. A roll-back rejects, with the `edits` that went together. */
    make: (edit) => (dispatch, getState) => {
      const key = edit.key ?? nanoid();
      dispatch(made({ ...edit, key }));
      return inOrder(() => sendUpTo(key, dispatch, getState));
    },

    /** Sends what was left waiting. Call it within `inOrder`. */
    sendAll: (dispatch, getState) => sendUpTo(null, dispatch, getState),
  };
}

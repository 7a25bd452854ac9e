import { client } from '../../api/client';
import { asSent } from '../../core/basket/edits.js';
import { unansweredEdits } from '../unansweredEdits';

const MAX_BATCH = 50;

/**
 * Taps that queued up behind a slow reply go together. One that names a product goes alone, since
 * the supermarket may refuse it, and so does a retry, whose key the server may already know.
 */
function nextBatch([first, ...rest]) {
  const travelsAlone = ({ basketId, edits, retried }) =>
    retried || basketId !== first.basketId || edits.some((edit) => edit.product);
  if (travelsAlone(first)) return [first];
  const end = rest.findIndex(travelsAlone);
  return [first, ...rest.slice(0, end < 0 ? undefined : end)].slice(0, MAX_BATCH);
}

async function send(taps, state) {
  const [{ basketId, weekStart, key }] = taps;
  // Told the version that is held here, the server leaves out what no edit can change.
  const since = state.baskets.weeks[weekStart]?.find(({ id }) => id === basketId)?.version;
  const { data } = await client.post(
    `/baskets/${basketId}/edits`,
    { edits: taps.flatMap((tap) => tap.edits).map(asSent), since },
    { headers: { 'Idempotency-Key': key }, shopping: true },
  );
  return data;
}

/** Each is one tap: `{basketId, weekStart, edits}`, with edits as core's `applyEdits` takes them. */
export const draftEdits = unansweredEdits('baskets', { nextBatch, send });

import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { uploadPicture } from '../../api/uploadPicture';
import { dismissNotice, notify } from '../feedback/notices';
import { useRefresh } from '../hooks/useRefresh';
import { useTask } from '../hooks/useTask';
import { useKeptForm } from './useKeptForm';
import { useLeaveGuard } from './useLeaveGuard';

export const isConflict = (error) => error?.code === 'edit_conflict';

const PUBLISHED_MEANWHILE = {
  code: 'published_meanwhile',
  status: 409,
  message: 'This recipe is now published, so cooks will see what you save. Save when it is ready.',
};

const complain = (message) => notify(message, { tone: 'error' });
const failureText = ({ unconfirmed, message }, kind, { publishes }) =>
  `The ${kind} ${unconfirmed ? 'may not have been' : "wasn't"} ${publishes ? 'published' : 'saved'}. ${message}`;
const isPublished = (record) => record.status === 'published';

/**
 * The editing of one chef or recipe. `toValues(record)` fills the form, `schema` turns the form
 * into fields, `send(fields)` stores them and `read(id)` fetches them; both resolve to the record.
 * The other options are useKeptForm's.
 */
export function useRecordForm({ send, read, ...options }) {
  const { kind, toValues, schema } = options;
  const kept = useKeptForm(options);
  const { form, record, unanswered } = kept;
  const [lastSave, setLastSave] = useState(null);
  const sameContent = (a, b) => isEqual(toValues(a), toValues(b));
  const saveThatMade = (stored) => unanswered.findLast(({ fields }) => sameContent(stored, fields));

  const savesStarted = useRef(0);
  const left = useRef(false);
  useEffect(() => {
    left.current = false;
    return () => {
      left.current = true;
    };
  }, []);

  async function store(fields, { id, updatedAt }) {
    try {
      // With the key, saving a new record again after a lost reply makes no second one.
      return await send({ ...fields, id, updatedAt, key: kept.key });
    } catch (error) {
      // That lost save did arrive, and the form has changed since.
      if (error.code === 'key_reused') return storeOver(error.details.made, fields);
      if (!isConflict(error)) throw error;

      // After a lost reply, a save collides with this form's own earlier one.
      const { current } = error.details;
      if (sameContent(current, fields)) return current;
      if (!sameContent(current, record) && !saveThatMade(current)) throw error;
      return storeOver(current, fields);
    }
  }

  function storeOver(stored, fields) {
    kept.setRecord(() => stored);
    if (isPublished(stored) && !isPublished(record)) throw PUBLISHED_MEANWHILE;
    return store(fields, stored);
  }

  async function submit(attempt, onSaved, over) {
    savesStarted.current += 1;
    kept.setUnanswered([...unanswered, attempt]);
    try {
      const saved = await store(attempt.fields, over);
      kept.markSaved(saved, attempt.values);
      await onSaved(saved);
      kept.setUnanswered([]);
    } catch (error) {
      if (!error.unconfirmed && error.code !== 'signed_out') kept.setUnanswered(unanswered);
      // The form's own dialog has gone with the form.
      if (left.current && error.code !== 'signed_out') complain(failureText(error, kind, attempt));
      throw error;
    }
  }

  const saving = useTask(({ onSaved, publishes }, over = record) => {
    setLastSave({ onSaved, publishes });
    const values = structuredClone(form.getValues());
    return form.handleSubmit(
      (fields) => submit({ fields, values, publishes }, onSaved, over),
      // The field's own message may be out of sight.
      () => complain(`Not saved. ${schema.safeParse(values).error.issues[0].message}`),
    )();
  });

  // Once the server can be reached again, it says what became of saves that it never answered.
  useRefresh(async () => {
    if (!record.id || unanswered.length === 0 || saving.busy) return;
    const askedAfter = savesStarted.current;
    const stored = await read(record.id).catch(() => null);
    const attempt = stored && saveThatMade(stored);
    if (!attempt || left.current || savesStarted.current !== askedAfter) return;
    kept.markSaved(stored, attempt.values);
    kept.setUnanswered([]);
    saving.reset();
    if (!attempt.publishes) notify('Saved');
    else if (isPublished(stored)) notify(`${stored.title} is published`);
    else complain('Saved, but not published yet');
  });

  const upload = useTask(async (picture) => {
    try {
      form.setValue('imageKey', await uploadPicture(picture), { shouldDirty: true });
    } catch (error) {
      // The editor may have scrolled on, away from the picture and its Retry.
      if (error.code !== 'signed_out') complain("The picture wasn't uploaded");
      throw error;
    }
  });
  const guard = useLeaveGuard(form.formState.isDirty || upload.busy, kept.forget);
  const theirs = saving.error?.details?.current;

  return {
    form,
    record,
    saving,
    upload,
    guard,
    /** Whether the save under way, or the last one, goes on to publish. */
    publishes: Boolean(lastSave?.publishes),
    /** Checks and stores the form, then awaits `onSaved(record)`. A retry repeats both. */
    save: (onSaved, { publishes = false } = {}) => saving.run({ onSaved, publishes }),
    retry: () => saving.run(lastSave),
    overwritingGoesLive: Boolean(theirs) && (isPublished(theirs) || lastSave.publishes),
    overwriteTheirs: () => saving.run(lastSave, theirs),
    loadTheirs() {
      dismissNotice();
      kept.load(theirs);
      saving.reset();
    },
    /** Takes a new status. If it comes with someone else's edit, the next save is still refused. */
    takeStatus: (moved) =>
      kept.setRecord((held) =>
        sameContent(held, moved) ? moved : { ...held, status: moved.status },
      ),
  };
}

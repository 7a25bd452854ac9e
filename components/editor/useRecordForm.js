import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { uploadPicture } from '../../api/uploadPicture';
import { dismissNotice, notify } from '../feedback/notices';
import { useTask } from '../hooks/useTask';
import { useLeaveGuard } from './useLeaveGuard';

export const isConflict = (error) => error?.code === 'edit_conflict';

const complain = (message) => notify(message, { tone: 'error' });

/**
 * The editing of one chef or recipe. `toValues(record)` fills the form, `schema` turns the form
 * into fields, and `send(fields)` stores them and resolves to the record.
 */
export function useRecordForm({ initial, toValues, schema, send }) {
  const [record, setRecord] = useState(initial);
  const [defaultValues] = useState(() => toValues(initial));
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const [lastOnSaved, setLastOnSaved] = useState(null);
  // Sent with a new record, so that saving again after a lost reply makes no second one.
  const [key] = useState(() => nanoid());
  const sameContent = (a, b) => isEqual(toValues(a), toValues(b));

  async function store(fields, id, updatedAt) {
    try {
      return await send({ ...fields, id, updatedAt, key });
    } catch (error) {
      // That lost save did arrive, and the form has changed since.
      if (error.code === 'key_reused') {
        const { made } = error.details;
        setRecord(made);
        return store(fields, made.id, made.updatedAt);
      }
      // After a lost reply, the retry collides with the very edit that it repeats.
      if (isConflict(error) && sameContent(error.details.current, fields)) {
        return error.details.current;
      }
      throw error;
    }
  }

  const saving = useTask((onSaved, updatedAt = record.updatedAt) => {
    setLastOnSaved(() => onSaved);
    const values = structuredClone(form.getValues());
    return form.handleSubmit(
      async (fields) => {
        const saved = await store(fields, record.id, updatedAt);
        setRecord(saved);
        // Whatever was typed during the save stays, and still counts as unsaved.
        form.reset(values, { keepValues: true });
        await onSaved(saved);
      },
      // The field's own message may be out of sight.
      () => complain(`Not saved. ${schema.safeParse(values).error.issues[0].message}`),
    )();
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
  const guard = useLeaveGuard(form.formState.isDirty || upload.busy);
  const theirs = saving.error?.details?.current;

  return {
    form,
    record,
    saving,
    upload,
    guard,
    /** Checks and stores the form, then awaits `onSaved(record)`. A retry repeats both. */
    save: (onSaved) => saving.run(onSaved),
    retry: () => saving.run(lastOnSaved),
    overwriteTheirs: () => saving.run(lastOnSaved, theirs.updatedAt),
    loadTheirs() {
      dismissNotice();
      setRecord(theirs);
      form.reset(toValues(theirs));
      saving.reset();
    },
    /** Takes a new status. If it comes with someone else's edit, the next save is still refused. */
    takeStatus: (moved) =>
      setRecord((held) => (sameContent(held, moved) ? moved : { ...held, status: moved.status })),
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { formDropped, formKept } from '../../store/unsavedForms';

/**
 * A form whose unsaved changes are kept on the device. It starts from the record `initial`, or
 * from `unsaved`, a form that was kept earlier.
 */
export function useKeptForm({ kind, initial, unsaved, toValues, schema }) {
  const dispatch = useDispatch();
  const [base, setBase] = useState(
    () =>
      unsaved ?? {
        key: nanoid(),
        kind,
        record: initial,
        savedValues: toValues(initial),
        unanswered: [],
      },
  );
  const form = useForm({ defaultValues: base.savedValues, resolver: zodResolver(schema) });
  const change = (changesTo) => setBase((held) => ({ ...held, ...changesTo(held) }));

  useLayoutEffect(() => {
    if (unsaved) form.reset(unsaved.values, { keepDefaultValues: true });
  }, [form, unsaved]);

  useEffect(() => {
    function keep() {
      const values = structuredClone(form.getValues());
      const settled = base.unanswered.length === 0 && isEqual(values, base.savedValues);
      dispatch(settled ? formDropped(base.key) : formKept({ ...base, values }));
    }
    keep();
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [base, dispatch, form]);

  return {
    form,
    key: base.key,
    record: base.record,
    unanswered: base.unanswered,
    setRecord: (recordFrom) => change(({ record }) => ({ record: recordFrom(record) })),
    setUnanswered: (unanswered) => change(() => ({ unanswered })),
    /** Notes that the server holds `values` as `record`. What was typed since stays unsaved. */
    markSaved(record, values) {
      change(() => ({ record, savedValues: values }));
      form.reset(values, { keepValues: true });
    },
    /** Drops what was typed, and starts again from `record`. */
    load(record) {
      const values = toValues(record);
      change(() => ({ record, savedValues: values, unanswered: [] }));
      form.reset(values);
    },
    forget: () => dispatch(formDropped(base.key)),
  };
}

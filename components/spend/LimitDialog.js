import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { limitAsTyped, parseLimit } from '../../core/money.js';
import { selectLimit } from '../../store/basket/selectors';
import { updateMe } from '../../store/me';
import PillButton from '../controls/PillButton';
import TextField from '../controls/TextField';
import ConfirmDialog from '../feedback/ConfirmDialog';
import { useTask } from '../hooks/useTask';

function resolver({ limit }) {
  const { pence, error } = parseLimit(limit);
  if (error) return { values: {}, errors: { limit: { type: 'limit', message: error } } };
  return { values: { spendLimitPence: pence }, errors: {} };
}

function LimitForm({ onDismiss }) {
  const dispatch = useDispatch();
  const limitPence = useSelector(selectLimit);
  const { control, handleSubmit, setValue } = useForm({
    resolver,
    defaultValues: { limit: limitAsTyped(limitPence) },
  });
  const save = useTask(async (fields) => {
    await dispatch(updateMe(fields));
    onDismiss();
  });
  const submit = handleSubmit((fields) => save.run(fields));

  function clear() {
    setValue('limit', '');
    submit();
  }

  return (
    <ConfirmDialog
      visible
      title="Weekly spend limit"
      error={save.error?.message}
      confirmLabel={save.error ? 'Retry' : 'Save'}
      busy={save.busy}
      onConfirm={submit}
      onDismiss={onDismiss}
    >
      <TextField
        control={control}
        name="limit"
        label="Limit in pounds"
        hint="We tell you when a week goes over it. You can always check out."
        placeholder="No limit"
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      {limitPence !== null && (
        <PillButton compact variant="text" label="Remove the limit" onPress={clear} />
      )}
    </ConfirmDialog>
  );
}

/** Sets, changes or clears the limit. Each opening starts from the saved one. */
export default function LimitDialog({ visible, onDismiss }) {
  return visible ? <LimitForm onDismiss={onDismiss} /> : null;
}

import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { limitAsTyped, parseLimit } from '../../core/money.js';
import { selectLimit } from '../../store/basket/selectors';
import { updateMe } from '../../store/me';
import PillButton from '../controls/PillButton';
import TextField from '../controls/TextField';
import TaskDialog from '../settings/TaskDialog';

function resolver({ limit }) {
  const { pence, error } = parseLimit(limit);
  if (error) return { values: {}, errors: { limit: { type: 'limit', message: error } } };
  return { values: { spendLimitPence: pence }, errors: {} };
}

function LimitForm({ onDismiss }) {
  const dispatch = useDispatch();
  const limitPence = useSelector(selectLimit);
  const form = useForm({ resolver, defaultValues: { limit: limitAsTyped(limitPence) } });

  function clear(submit) {
    form.setValue('limit', '');
    submit();
  }

  return (
    <TaskDialog
      title="Weekly spend limit"
      form={form}
      task={(fields) => dispatch(updateMe(fields))}
      onDismiss={onDismiss}
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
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
            <PillButton
              compact
              variant="text"
              label="Remove the limit"
              onPress={() => clear(submit)}
            />
          )}
        </>
      )}
    </TaskDialog>
  );
}

/** Sets, changes or clears the limit. Each opening starts from the saved one. */
export default function LimitDialog({ visible, onDismiss }) {
  return visible ? <LimitForm onDismiss={onDismiss} /> : null;
}

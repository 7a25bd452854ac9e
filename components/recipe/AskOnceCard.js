import { useController, useForm } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { parseLimit } from '../../core/money.js';
import { MAX_SERVINGS } from '../../core/servings.js';
import { questionsClosed, selectDefaultServings, updateMe } from '../../store/me';
import { colors, radius, space, type } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import PillButton from '../controls/PillButton';
import Stepper from '../controls/Stepper';
import TextField from '../controls/TextField';
import ErrorText from '../feedback/ErrorText';
import { notify } from '../feedback/notices';
import { useTask } from '../hooks/useTask';

function resolver({ defaultServings, limit }) {
  const { pence, error } = parseLimit(limit);
  if (error) return { values: {}, errors: { limit: { type: 'limit', message: error } } };
  return { values: { defaultServings, spendLimitPence: pence }, errors: {} };
}

/** Asks a new user the two things that every price depends on. */
export default function AskOnceCard() {
  const dispatch = useDispatch();
  const defaultServings = useSelector(selectDefaultServings);
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { defaultServings, limit: '' },
  });
  const { value, onChange } = useController({ control, name: 'defaultServings' }).field;
  const close = () => dispatch(questionsClosed());
  const save = useTask(async (fields) => {
    await dispatch(updateMe(fields));
    close();
    notify('Saved. You can change both in Settings.');
  });
  const submit = handleSubmit((fields) => save.run(fields));

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" style={styles.title}>
          Price recipes for your home
        </Text>
        <IconButton icon="close" size={20} label="Dismiss" onPress={close} style={styles.close} />
      </View>
      <View style={styles.answers}>
        <View style={styles.people}>
          <Text aria-hidden style={styles.label}>
            Cooking for
          </Text>
          <Stepper
            label="people"
            value={value}
            max={MAX_SERVINGS}
            onChange={onChange}
            style={styles.stepper}
          />
        </View>
        <TextField
          control={control}
          name="limit"
          label="Weekly limit (£)"
          placeholder="No limit"
          inputMode="decimal"
          onSubmitEditing={submit}
          style={styles.limit}
        />
      </View>
      <ErrorText>{save.error?.message}</ErrorText>
      <PillButton compact label={save.error ? 'Retry' : 'Done'} busy={save.busy} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    padding: space.md,
    paddingTop: 0,
    borderRadius: radius.card,
    backgroundColor: colors.greenTint,
  },
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.sm },
  title: { ...type.strong, flex: 1 },
  close: { marginRight: -space.md },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  people: { gap: space.xs },
  label: { ...type.strong, fontSize: 14, color: colors.softInk },
  stepper: { minHeight: 48, backgroundColor: colors.white },
  limit: { flex: 1, minWidth: 120 },
});

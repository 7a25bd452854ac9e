import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { UNITS } from '../../core/amounts.js';
import { space, type } from '../../styles/theme';
import TextField from '../controls/TextField';
import ToggleChip from '../controls/ToggleChip';
import Banner from '../feedback/Banner';
import { formStyles } from './formStyles';
import SelectField from './SelectField';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

// Only iOS has a number keypad with a slash for fractions.
const QUANTITY_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

const keysOf = (steps) => steps.map(({ key }) => key);

function StepLine({ control, index }) {
  return `${index + 1}. ${useWatch({ control, name: `steps.${index}.text` })}`;
}

// It watches only the steps' order, so that typing in a step redraws no ingredient.
function UsedInSteps({ control, path, title }) {
  const keys = useWatch({ control, name: 'steps', compute: keysOf });
  return (
    <SelectField
      control={control}
      name={`${path}.stepKeys`}
      label="Used in steps"
      title={`${title} used in steps`}
      placeholder="None"
      options={keys.map((key, index) => ({
        value: key,
        label: <StepLine control={control} index={index} />,
        short: index + 1,
      }))}
      style={formStyles.half}
    >
      {keys.length === 0 && <Banner message="Add the steps first, further down the form." />}
    </SelectField>
  );
}

function IngredientFields({ control, path, title }) {
  const { field: pantry } = useController({ control, name: `${path}.pantry` });
  const textField = (key, label) => ({
    control,
    label,
    name: `${path}.${key}`,
    'aria-label': `${title} ${label.toLowerCase()}`,
    autoCapitalize: 'none',
  });

  return (
    <>
      <TextField {...textField('name', 'Name')} />
      <View style={formStyles.pair}>
        <TextField
          {...textField('quantity', 'Quantity')}
          keyboardType={QUANTITY_KEYPAD}
          style={formStyles.half}
        />
        <SelectField
          control={control}
          name={`${path}.unit`}
          label="Unit"
          title={`${title} unit`}
          options={UNIT_OPTIONS}
          style={formStyles.half}
        />
      </View>
      <View style={formStyles.pair}>
        <TextField
          {...textField('searchTerm', 'Search term')}
          placeholder="Its name"
          style={formStyles.half}
        />
        <UsedInSteps control={control} path={path} title={title} />
      </View>
      <View role="group" aria-label={title} style={styles.pantry}>
        <ToggleChip
          label="Pantry"
          selected={pantry.value}
          onPress={() => pantry.onChange(!pantry.value)}
        />
        <Text style={styles.hint}>Cooks usually have it, like salt or oil.</Text>
      </View>
    </>
  );
}

export default memo(IngredientFields);

const styles = StyleSheet.create({
  pantry: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  hint: { ...type.hint, flex: 1 },
});

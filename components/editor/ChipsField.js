import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import ChipRow from '../controls/ChipRow';
import { capitalise } from '../recipe/recipeText';
import { formStyles } from './formStyles';

/** A few words as chips. A field that holds a list takes several of them. */
export default function ChipsField({ control, name, label, choices }) {
  const { field } = useController({ control, name });
  const valueOf = (selected) =>
    Array.isArray(field.value)
      ? choices.filter((choice) => selected.includes(choice))
      : (selected.at(-1) ?? field.value);

  return (
    <View>
      <Text style={formStyles.label}>{label}</Text>
      <ChipRow
        label={label}
        chips={choices.map((id) => ({ id, label: capitalise(id) }))}
        selected={[field.value].flat()}
        onChange={(selected) => field.onChange(valueOf(selected))}
      />
    </View>
  );
}

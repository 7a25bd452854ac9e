import { View } from 'react-native';
import TextField from '../controls/TextField';
import SectionBar from '../layout/SectionBar';
import { formStyles } from './formStyles';

export default function NutritionFields({ form }) {
  // The four stand or fall together, so a change to one can clear the others' errors.
  function recheck() {
    if (form.getFieldState('nutritionPerServing').invalid) form.trigger('nutritionPerServing');
  }

  const nutrient = (key, label) => (
    <TextField
      control={form.control}
      name={`nutritionPerServing.${key}`}
      label={label}
      inputMode="decimal"
      onBlur={recheck}
      style={formStyles.half}
    />
  );

  return (
    <>
      <SectionBar title="Nutrition per serving" />
      <View style={formStyles.pair}>
        {nutrient('kcal', 'Energy (kcal)')}
        {nutrient('proteinG', 'Protein (g)')}
      </View>
      <View style={formStyles.pair}>
        {nutrient('fatG', 'Fat (g)')}
        {nutrient('carbG', 'Carbs (g)')}
      </View>
    </>
  );
}

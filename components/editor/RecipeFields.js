import { useController } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { DIETS, RECIPE_SOURCES } from '../../core/recipes.js';
import { MAX_SERVINGS, MIN_SERVINGS } from '../../core/servings.js';
import Stepper from '../controls/Stepper';
import TextField from '../controls/TextField';
import ChefField from './ChefField';
import ChipsField from './ChipsField';
import { formStyles } from './formStyles';

/** What a recipe is, ahead of its ingredients and steps. */
export default function RecipeFields({ control, recipe }) {
  const { field: servings } = useController({ control, name: 'baseServings' });
  const minutes = { control, inputMode: 'numeric', style: formStyles.half };

  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <ChefField control={control} recipe={recipe} />
      <TextField control={control} name="summary" label="Summary" multiline />
      <ChipsField control={control} name="source" label="Source" choices={RECIPE_SOURCES} />
      <ChipsField control={control} name="diets" label="Tags" choices={DIETS} />
      <TextField
        control={control}
        name="tags"
        label="Other tags"
        hint="Separate them with commas."
        autoCapitalize="none"
      />
      <View style={styles.servings}>
        <Text style={[formStyles.label, formStyles.half]}>Servings</Text>
        <Stepper
          label="servings"
          value={servings.value}
          onChange={servings.onChange}
          min={MIN_SERVINGS}
          max={MAX_SERVINGS}
        />
      </View>
      <View style={formStyles.pair}>
        <TextField name="prepMin" label="Prep (min)" {...minutes} />
        <TextField name="cookMin" label="Cooking (min)" {...minutes} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ servings: { flexDirection: 'row', alignItems: 'center' } });

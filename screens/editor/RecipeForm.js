import { useState } from 'react';
import PillButton from '../../components/controls/PillButton';
import ConfirmedButton from '../../components/editor/ConfirmedButton';
import EditableRows from '../../components/editor/EditableRows';
import FormDialogs from '../../components/editor/FormDialogs';
import { formStyles } from '../../components/editor/formStyles';
import IngredientFields from '../../components/editor/IngredientFields';
import NutritionFields from '../../components/editor/NutritionFields';
import PictureField from '../../components/editor/PictureField';
import RecipeFields from '../../components/editor/RecipeFields';
import {
  missingFrom,
  NEW_RECIPE,
  newIngredient,
  newStep,
  recipeValuesSchema,
  toRecipeValues,
} from '../../components/editor/recipeValues';
import RecordLoader, { useFormStart } from '../../components/editor/RecordLoader';
import StepFields from '../../components/editor/StepFields';
import { useRecordForm } from '../../components/editor/useRecordForm';
import Banner from '../../components/feedback/Banner';
import ConfirmDialog from '../../components/feedback/ConfirmDialog';
import ErrorText from '../../components/feedback/ErrorText';
import { notify } from '../../components/feedback/notices';
import Screen from '../../components/layout/Screen';
import { MAX_INGREDIENTS, MAX_STEPS } from '../../core/validation/recipe.js';
import {
  useLazyRecipeToEditQuery,
  usePublishRecipeMutation,
  useRecipeToEditQuery,
  useSaveRecipeMutation,
  useWithdrawRecipeMutation,
} from '../../store/editorApi';

const STATUS_NOTES = {
  draft: { icon: 'pencil-outline', message: 'Draft. Only editors can see it.' },
  published: { icon: 'eye-outline', message: 'Published. Cooks see what you save.' },
  withdrawn: { icon: 'eye-off-outline', message: 'Withdrawn. Cooks can no longer find it.' },
};

const INGREDIENTS = {
  name: 'ingredients',
  noun: 'ingredient',
  max: MAX_INGREDIENTS,
  newRow: newIngredient,
  summarise: ({ name }) => name,
  Fields: IngredientFields,
};
const STEPS = {
  name: 'steps',
  noun: 'step',
  max: MAX_STEPS,
  newRow: newStep,
  summarise: ({ text }) => text,
  Fields: StepFields,
};

function Form({ initial, unsaved }) {
  const [readRecipe] = useLazyRecipeToEditQuery();
  const [saveRecipe] = useSaveRecipeMutation();
  const [publishRecipe] = usePublishRecipeMutation();
  const [withdrawRecipe] = useWithdrawRecipeMutation();
  const editing = useRecordForm({
    kind: 'recipe',
    initial,
    unsaved,
    toValues: toRecipeValues,
    schema: recipeValuesSchema,
    send: (fields) => saveRecipe(fields).unwrap(),
    read: (id) => readRecipe(id).unwrap(),
  });
  const { form, record, saving, upload, guard, publishes } = editing;
  const [missing, setMissing] = useState([]);
  const published = record.status === 'published';

  function isComplete() {
    const problems = missingFrom(form.getValues());
    setMissing(problems);
    return problems.length === 0;
  }

  function save() {
    if (published && !isComplete()) return;
    editing.save(() => notify('Saved'));
  }

  // Saving first means that what goes out is what the editor sees.
  function publish() {
    if (!isComplete()) return;
    editing.save(
      async ({ id, title }) => {
        editing.takeStatus(await publishRecipe(id).unwrap());
        notify(`${title} is published`);
        guard.close();
      },
      { publishes: true },
    );
  }

  async function withdraw() {
    editing.takeStatus(await withdrawRecipe(record.id).unwrap());
    notify(`${record.title} is withdrawn`);
  }

  const button = (busy) => ({
    busy,
    disabled: upload.busy || (saving.busy && !busy),
    style: formStyles.half,
  });

  const footer = (
    <>
      {published && (
        <ConfirmedButton
          label="Withdraw"
          title="Withdraw this recipe?"
          message="Cooks won't find it, and new baskets will leave it out. You can publish it again."
          confirmLabel="Withdraw recipe"
          task={withdraw}
          {...button(false)}
        />
      )}
      <PillButton
        label="Save"
        variant={published ? 'primary' : 'outline'}
        onPress={save}
        {...button(saving.busy && !publishes)}
      />
      {!published && (
        <PillButton label="Publish" onPress={publish} {...button(saving.busy && publishes)} />
      )}
    </>
  );

  return (
    <Screen scroll footer={footer}>
      <Banner {...STATUS_NOTES[record.status]} />
      <PictureField control={form.control} upload={upload} />
      <RecipeFields control={form.control} recipe={record} />
      <EditableRows form={form} {...INGREDIENTS} />
      <EditableRows form={form} {...STEPS} />
      <NutritionFields form={form} />
      <FormDialogs editing={editing} mayGoLive={isComplete} />
      <ConfirmDialog
        visible={missing.length > 0}
        title={published ? 'A published recipe needs more' : 'Not ready to publish'}
        cancelLabel="Keep editing"
        onDismiss={() => setMissing([])}
      >
        {missing.map((problem) => (
          <ErrorText key={problem}>{problem}</ErrorText>
        ))}
      </ConfirmDialog>
    </Screen>
  );
}

export default function RecipeForm({ route }) {
  const { unsaved, idToFetch } = useFormStart('recipe', route.params?.recipeId);
  const query = useRecipeToEditQuery(idToFetch);
  return <RecordLoader unsaved={unsaved} query={query} blank={NEW_RECIPE} Form={Form} />;
}

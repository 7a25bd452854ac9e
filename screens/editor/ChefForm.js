import PillButton from '../../components/controls/PillButton';
import TextField from '../../components/controls/TextField';
import ConfirmedButton from '../../components/editor/ConfirmedButton';
import FormDialogs from '../../components/editor/FormDialogs';
import { formStyles } from '../../components/editor/formStyles';
import PictureField from '../../components/editor/PictureField';
import RecordLoader, { useFormStart } from '../../components/editor/RecordLoader';
import { useRecordForm } from '../../components/editor/useRecordForm';
import { notify } from '../../components/feedback/notices';
import Screen from '../../components/layout/Screen';
import { chefSchema } from '../../core/validation/recipe.js';
import {
  useChefToEditQuery,
  useDeleteChefMutation,
  useLazyChefToEditQuery,
  useSaveChefMutation,
} from '../../store/editorApi';

const NEW_CHEF = { displayName: '', bio: '', imageKey: null };
const toValues = ({ displayName, bio, imageKey }) => ({ displayName, bio, imageKey });

function Form({ initial, unsaved }) {
  const [readChef] = useLazyChefToEditQuery();
  const [saveChef] = useSaveChefMutation();
  const [deleteChef] = useDeleteChefMutation();
  const editing = useRecordForm({
    kind: 'chef',
    initial,
    unsaved,
    toValues,
    schema: chefSchema,
    send: (fields) => saveChef(fields).unwrap(),
    read: (id) => readChef(id).unwrap(),
  });
  const { form, record, saving, upload, guard } = editing;

  const save = () =>
    editing.save(({ displayName }) => {
      notify(`${displayName} saved`);
      guard.close();
    });

  async function remove() {
    await deleteChef(record.id).unwrap();
    notify(`${record.displayName} deleted`);
    guard.close({ discarding: true });
  }

  const footer = (
    <>
      {Boolean(initial.id) && (
        <ConfirmedButton
          label="Delete"
          title={`Delete ${record.displayName}?`}
          message="This can't be undone."
          confirmLabel="Delete chef"
          task={remove}
          disabled={saving.busy}
          style={formStyles.half}
        />
      )}
      <PillButton
        label="Save"
        busy={saving.busy}
        disabled={upload.busy}
        onPress={save}
        style={formStyles.half}
      />
    </>
  );

  return (
    <Screen scroll footer={footer}>
      <PictureField control={form.control} upload={upload} icon="chef-hat" />
      <TextField control={form.control} name="displayName" label="Name" autoCapitalize="words" />
      <TextField control={form.control} name="bio" label="Bio" multiline />
      <FormDialogs editing={editing} />
    </Screen>
  );
}

export default function ChefForm({ route }) {
  const { unsaved, idToFetch } = useFormStart('chef', route.params?.chefId);
  const query = useChefToEditQuery(idToFetch);
  return <RecordLoader unsaved={unsaved} query={query} blank={NEW_CHEF} Form={Form} />;
}

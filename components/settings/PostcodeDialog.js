import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { syncMe, updateMe } from '../../store/me';
import { POSTCODE_FIELD, postcodeResolver } from '../account/postcodeForm';
import TextField from '../controls/TextField';
import TaskDialog from './TaskDialog';

export default function PostcodeDialog({ user, onDismiss }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useForm({
    resolver: postcodeResolver,
    defaultValues: { postcode: user.postcode ?? '' },
  });

  async function save({ postcode }) {
    await dispatch(updateMe({ postcode }));
    const { link } = await dispatch(syncMe());
    if (link?.servesPostcode === false) navigation.navigate('SupermarketSetup');
  }

  return (
    <TaskDialog
      title="Delivery postcode"
      message="A new postcode releases any delivery slot that you hold."
      form={form}
      task={save}
      onDismiss={onDismiss}
    >
      {(confirm) => (
        <TextField {...POSTCODE_FIELD} control={form.control} autoFocus onSubmitEditing={confirm} />
      )}
    </TaskDialog>
  );
}

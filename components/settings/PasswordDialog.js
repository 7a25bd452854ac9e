import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import {
  existingPasswordSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '../../core/validation/account.js';
import { setPassword } from '../../store/account';
import TextField from '../controls/TextField';
import { notify } from '../feedback/notices';
import TaskDialog from './TaskDialog';

const replacingSchema = newPasswordSchema.extend({ currentPassword: existingPasswordSchema });
const newOnlySchema = newPasswordSchema.pick({ password: true });

export default function PasswordDialog({ user, onDismiss }) {
  const dispatch = useDispatch();
  const needsCurrent = user.hasPassword && !user.justEnteredCode;
  const form = useForm({
    resolver: zodResolver(needsCurrent ? replacingSchema : newOnlySchema),
    defaultValues: { currentPassword: '', password: '' },
  });

  async function save(passwords) {
    await dispatch(setPassword(passwords));
    notify('Your new password is saved');
  }

  return (
    <TaskDialog
      title="Set a new password"
      message="Your other devices will be signed out."
      form={form}
      task={save}
      onDismiss={onDismiss}
    >
      {(confirm) => (
        <>
          {needsCurrent && (
            <TextField
              secret
              control={form.control}
              name="currentPassword"
              label="Current password"
              hint="Forgotten it? Sign out, then tap “Forgot password?”."
              autoComplete="current-password"
              onSubmitEditing={() => form.setFocus('password')}
            />
          )}
          <TextField
            secret
            control={form.control}
            name="password"
            label="New password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            autoComplete="new-password"
            onSubmitEditing={confirm}
          />
        </>
      )}
    </TaskDialog>
  );
}

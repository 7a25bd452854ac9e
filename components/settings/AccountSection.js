import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { deleteAccount, signOut } from '../../store/account';
import { selectUnsentHearts } from '../../store/favourites';
import { notify } from '../feedback/notices';
import SectionBar from '../layout/SectionBar';
import PasswordDialog from './PasswordDialog';
import SettingsRow from './SettingsRow';
import TaskDialog from './TaskDialog';

function signOutWording(unsent) {
  if (unsent.length === 0) {
    const message = 'The recipes kept on this device are removed. Your account stays as it is.';
    return { message, confirmLabel: 'Sign out' };
  }
  const hearts = unsent.length === 1 ? unsent[0].title : `${unsent.length} recipes`;
  return {
    destructive: true,
    message: `Your change to favourites (${hearts}) hasn't reached your account, and will be lost. To keep it, reconnect first.`,
    confirmLabel: 'Sign out anyway',
  };
}

/** Signing out is offered even when `user` could not be loaded. */
export default function AccountSection({ user }) {
  const dispatch = useDispatch();
  const [dialog, setDialog] = useState(null);
  const unsentHearts = useSelector(selectUnsentHearts);
  const close = () => setDialog(null);

  async function deleteForGood() {
    await dispatch(deleteAccount());
    notify('Your account has been deleted');
  }

  return (
    <View>
      <SectionBar title="Account" />
      {user && (
        <SettingsRow
          icon="lock-outline"
          label="Password"
          value={user.hasPassword ? 'Set a new one' : 'Not set'}
          onPress={() => setDialog('password')}
        />
      )}
      <SettingsRow
        icon="logout"
        label="Sign out"
        value={user?.email}
        onPress={() => setDialog('signOut')}
      />
      <SettingsRow
        destructive
        icon="delete-outline"
        label="Delete account"
        onPress={() => setDialog('delete')}
      />

      {dialog === 'password' && <PasswordDialog user={user} onDismiss={close} />}
      {dialog === 'signOut' && (
        <TaskDialog
          title="Sign out?"
          {...signOutWording(unsentHearts)}
          task={() => dispatch(signOut())}
          onDismiss={close}
        />
      )}
      {dialog === 'delete' && (
        <TaskDialog
          destructive
          title="Delete your account?"
          message="Your plans, baskets, orders, favourites and supermarket link are removed for good. This does not cancel any delivery: do that with the supermarket."
          confirmLabel="Delete"
          task={deleteForGood}
          onDismiss={close}
        />
      )}
    </View>
  );
}

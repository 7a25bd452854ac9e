import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { WEEKDAYS } from '../../core/calendar.js';
import { formatPence } from '../../core/money.js';
import { selectWeekStartsOn } from '../../store/basket/selectors';
import { selectLink } from '../../store/me';
import { unlinkRetailer } from '../../store/retailerLink';
import SectionBar from '../layout/SectionBar';
import LimitDialog from '../spend/LimitDialog';
import PostcodeDialog from './PostcodeDialog';
import SettingsRow from './SettingsRow';
import TaskDialog from './TaskDialog';
import WeekStartDialog from './WeekStartDialog';

function describeLink(link) {
  if (!link) return 'Not linked';
  return [
    link.retailerName,
    link.standIn && 'stand-in',
    link.status === 'expired' && 'link expired',
    !link.servesPostcode && "doesn't deliver to you",
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function ShoppingSection({ user }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const link = useSelector(selectLink);
  const weekStartsOn = useSelector(selectWeekStartsOn);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  return (
    <View>
      <SectionBar title="Shopping" />
      <SettingsRow
        icon="wallet-outline"
        label="Spend limit"
        value={user.spendLimitPence === null ? 'No limit' : formatPence(user.spendLimitPence)}
        onPress={() => setDialog('limit')}
      />
      <SettingsRow
        icon="calendar-start"
        label="Week starts on"
        value={WEEKDAYS[weekStartsOn - 1]}
        onPress={() => setDialog('weekStart')}
      />
      <SettingsRow
        icon="map-marker-outline"
        label="Postcode"
        value={user.postcode || 'Not set'}
        onPress={() => setDialog('postcode')}
      />
      <SettingsRow
        icon="store-outline"
        label="Supermarket"
        value={describeLink(link)}
        onPress={() => navigation.navigate('SupermarketSetup')}
      />
      {link && (
        <SettingsRow
          destructive
          icon="link-off"
          label="Unlink supermarket"
          onPress={() => setDialog('unlink')}
        />
      )}

      <LimitDialog visible={dialog === 'limit'} onDismiss={close} />
      {dialog === 'weekStart' && <WeekStartDialog current={weekStartsOn} onDismiss={close} />}
      {dialog === 'postcode' && <PostcodeDialog user={user} onDismiss={close} />}
      {dialog === 'unlink' && link && (
        <TaskDialog
          destructive
          title={`Unlink ${link.retailerName}?`}
          message="Any slot that you hold is released. Your plan and basket are kept."
          confirmLabel="Unlink"
          task={() => dispatch(unlinkRetailer(link.retailerId))}
          onDismiss={close}
        />
      )}
    </View>
  );
}

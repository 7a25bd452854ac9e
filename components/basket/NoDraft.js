import { useNavigation } from '@react-navigation/native';
import EmptyState from '../feedback/EmptyState';

/** For a screen whose basket or line has gone while it was open, such as from another device. */
export default function NoDraft() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="basket-outline"
      title="This basket has moved on"
      hint="It was sent or changed since you opened this screen."
      action={{ label: 'Go back', onPress: () => navigation.popToTop() }}
    />
  );
}

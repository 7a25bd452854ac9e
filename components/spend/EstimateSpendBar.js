import { useNavigation } from '@react-navigation/native';
import { selectEstimate } from '../../store/basket/selectors';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useOnline } from '../hooks/useOnline';
import SpendBar from './SpendBar';

/** The spend bar for what the week would cost. Offline, or with no supermarket, there is none. */
export default function EstimateSpendBar() {
  const navigation = useNavigation();
  const online = useOnline();
  const estimate = useFocusedSelector((state) => (online ? selectEstimate(state) : null));
  const openSpend = () => navigation.navigate('Spend', { estimated: true });
  return estimate && <SpendBar estimated figures={estimate} onPress={openSpend} />;
}

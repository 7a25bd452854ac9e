import { useNavigation } from '@react-navigation/native';
import { selectDraft } from '../../store/basket/selectors';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import SpendBar from './SpendBar';

/** The spend bar for the week's draft. It reads the store itself, so its screen needn't redraw. */
export default function DraftSpendBar() {
  const navigation = useNavigation();
  const draft = useFocusedSelector(selectDraft);
  return draft && <SpendBar figures={draft} onPress={() => navigation.navigate('Spend')} />;
}

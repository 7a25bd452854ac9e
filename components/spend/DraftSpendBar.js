import { useNavigation } from '@react-navigation/native';
import { selectBasketFigures } from '../../store/basket/selectors';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import SpendBar from './SpendBar';

/** The spend bar for the week's draft and orders. It reads the store itself, so its screen needn't redraw. */
export default function DraftSpendBar() {
  const navigation = useNavigation();
  const figures = useFocusedSelector(selectBasketFigures);
  return figures && <SpendBar figures={figures} onPress={() => navigation.navigate('Spend')} />;
}

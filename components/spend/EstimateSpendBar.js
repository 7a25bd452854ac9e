import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatWeek } from '../../core/calendar.js';
import {
  selectCanShop,
  selectEstimate,
  selectOrderedFigures,
  selectShopChanged,
} from '../../store/basket/selectors';
import { useBuildBasket } from '../basket/useBuildBasket';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useOnline } from '../hooks/useOnline';
import { useWeek } from '../week/useWeek';
import NoTotalBar from './NoTotalBar';
import SpendBar from './SpendBar';
import { usePrices } from './usePrices';

/** Why the week has no estimate, and what would bring one. */
function WhyNoEstimate({ error, retry }) {
  const navigation = useNavigation();
  const online = useOnline();
  const canShop = useSelector(selectCanShop);
  const shopChanged = useSelector(selectShopChanged);
  const ordered = useSelector(selectOrderedFigures);
  const { build, busy } = useBuildBasket();
  const retrying = { label: 'Retry', 'aria-label': 'Retry prices', onPress: retry };

  if (!online)
    return ordered ? (
      <SpendBar figures={ordered} note="Offline" />
    ) : (
      <NoTotalBar message="No prices while offline" action={retrying} />
    );
  if (!canShop) {
    const action = {
      label: 'Link',
      'aria-label': 'Choose a supermarket',
      onPress: () => navigation.navigate('SupermarketSetup'),
    };
    return <NoTotalBar message="Link a supermarket to see prices" action={action} />;
  }
  if (shopChanged) {
    return (
      <NoTotalBar
        message="You changed supermarket"
        action={{ label: 'Reprice', busy, onPress: () => build() }}
      />
    );
  }
  if (error) return <NoTotalBar message={`No prices. ${error.message}`} action={retrying} />;
  return <NoTotalBar message="Pricing the week…" />;
}

/** The spend bar for what a `week` from `useWeek` would cost. It never vanishes. */
export function EstimateBarOf({ week, namesWeek = false }) {
  const navigation = useNavigation();
  const prices = usePrices();
  const estimate = useFocusedSelector(selectEstimate);

  function retry() {
    week.refresh();
    prices.retry();
  }
  if (!estimate) return <WhyNoEstimate error={prices.error ?? week.error} retry={retry} />;

  const openSpend = () =>
    navigation.navigate('WeekTab', {
      screen: 'Spend',
      params: { estimated: true },
      initial: false,
      pop: true,
    });
  return (
    <SpendBar
      estimated
      figures={estimate}
      note={namesWeek && formatWeek(week.weekStart)}
      onPress={openSpend}
    />
  );
}

/** The same for a screen that doesn't keep the week fresh itself. */
export default function EstimateSpendBar(props) {
  return <EstimateBarOf week={useWeek()} {...props} />;
}

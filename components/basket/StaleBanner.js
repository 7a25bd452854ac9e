import { useSelector } from 'react-redux';
import { selectPlanChange, selectShopChanged } from '../../store/basket/selectors';
import Banner from '../feedback/Banner';
import { useBuildBasket } from './useBuildBasket';

function selectMessage(state) {
  if (selectShopChanged(state)) return "These are your last supermarket's prices.";
  const change = selectPlanChange(state);
  if (!change) return null;
  const titles = change.titles.join(', ');
  const since = `since this ${change.basket.open ? 'basket was built' : 'order was sent'}`;
  if (change.kind === 'withdrawn')
    return (
      change.basket.open && `No longer available: ${titles}. Rebuild to leave out its shopping.`
    );
  if (change.kind === 'edited') return `The ingredients of ${titles} have changed ${since}.`;
  return `Your plan has changed ${since}.`;
}

/** Offers to rebuild when the plan, its recipes or the supermarket have moved on from the week's basket. */
export default function StaleBanner() {
  const message = useSelector(selectMessage);
  const { build, busy } = useBuildBasket();
  if (!message) return null;
  return (
    <Banner
      icon="sync"
      message={message}
      action={{ label: 'Rebuild', busy, onPress: () => build() }}
    />
  );
}

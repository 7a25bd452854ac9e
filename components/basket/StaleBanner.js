import { useSelector } from 'react-redux';
import { selectOutdatedBasket, selectShopChanged } from '../../store/basket/selectors';
import Banner from '../Banner';
import { useBuildBasket } from './useBuildBasket';

function selectMessage(state) {
  if (selectShopChanged(state)) return "These are your last supermarket's prices.";
  const outdated = selectOutdatedBasket(state);
  if (!outdated) return null;
  return `Your plan has changed since this ${outdated.open ? 'basket was built' : 'order was sent'}.`;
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

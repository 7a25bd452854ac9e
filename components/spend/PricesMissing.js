import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { BASKET_OFFLINE } from '../../api/errors';
import { selectCanShop, selectShopChanged } from '../../store/basket/selectors';
import Banner from '../feedback/Banner';
import Loading from '../feedback/Loading';
import { useOnline } from '../hooks/useOnline';

/** Why there are no prices to compare, and what to do. `prices` is what `usePrices` gives. */
export default function PricesMissing({ prices: { error, retry } }) {
  const navigation = useNavigation();
  const online = useOnline();
  const canShop = useSelector(selectCanShop);
  const shopChanged = useSelector(selectShopChanged);

  if (!online) return <Banner icon="cloud-off-outline" message={BASKET_OFFLINE.message} />;
  if (!canShop) {
    const action = { label: 'Link', onPress: () => navigation.navigate('SupermarketSetup') };
    return <Banner message="Link a supermarket to compare prices." action={action} />;
  }
  if (shopChanged)
    return <Banner message="Rebuild the basket to compare your new supermarket's prices." />;
  if (error)
    return (
      <Banner tone="error" message={error.message} action={{ label: 'Retry', onPress: retry }} />
    );
  return <Loading label="Fetching prices" />;
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { useSelector } from 'react-redux';
import { formatPence } from '../../core/money.js';
import { smallBasketGap } from '../../core/spend/delivery.js';
import { penceToSave, standingOf, weekPenceOf } from '../../core/spend/standing.js';
import { selectOffersRevision, useSavingOffersQuery } from '../../store/basket/savings';
import { selectLimit, selectUnfinishedOrderId } from '../../store/basket/selectors';
import { type } from '../../styles/theme';
import Banner from '../feedback/Banner';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useOnline } from '../hooks/useOnline';
import { onResume } from '../hooks/useRefresh';
import PricesMissing from '../spend/PricesMissing';
import SavingOffers from './SavingOffers';

function Offers({ weekStart, keepStale, figures, savings, refreshWeek }) {
  const online = useOnline();
  const focused = useIsFocused();
  const revision = useFocusedSelector(selectOffersRevision);
  const wanted = online && focused && revision !== null && savings.waiting.length === 0;
  const { data, currentData, error, isFetching, refetch } = useSavingOffersQuery(
    wanted ? { weekStart, keepStale, revision } : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  useEffect(() => (wanted ? onResume(refetch) : undefined), [wanted, refetch]);
  // Working out the offers may have shown the server new prices, or a change from another device.
  const isBehind = wanted && currentData && currentData.totalPence !== figures.totalPence;
  useEffect(() => {
    if (isBehind) refreshWeek();
  }, [isBehind, refreshWeek]);

  if (!online || error || !data?.fix) {
    return <PricesMissing prices={{ error: isFetching ? undefined : error, retry: refetch }} />;
  }
  return (
    <SavingOffers
      found={data}
      figures={figures}
      outdated={!wanted || isFetching}
      onTake={savings.take}
    />
  );
}

function Remedies(props) {
  const navigation = useNavigation();
  const orderId = useSelector(selectUnfinishedOrderId);
  if (orderId) {
    return (
      <Banner
        message="This week's checkout isn't finished. Finish it, or take the order back to change it."
        action={{ label: 'See order', onPress: () => navigation.navigate('Order', { orderId }) }}
      />
    );
  }
  const { buysSomething, orderedPence } = props.figures;
  if (!buysSomething) {
    const why = orderedPence > 0 ? 'It is all ordered' : 'The basket buys nothing';
    return <Text style={type.body}>{`${why}, so there is nothing left to change this week.`}</Text>;
  }
  const gap = smallBasketGap(props.figures);
  return (
    <>
      {gap !== null && gap.morePence < gap.chargePence && (
        <Banner
          message={`${formatPence(gap.morePence)} more shopping would avoid a ${formatPence(gap.chargePence)} small-basket charge.`}
        />
      )}
      <Offers {...props} />
    </>
  );
}

/** How to bring a week under its limit, if it is over or delivery will take it over. */
export default function WayBack(props) {
  const { figures } = props;
  const limitPence = useSelector(selectLimit);
  const toSavePence = penceToSave(figures, limitPence);
  if (toSavePence === 0) return null;
  const { over } = standingOf(weekPenceOf(figures), limitPence);
  return (
    <>
      <Text role="heading" style={type.title}>
        {over ? 'Get back under' : 'Make room for delivery'}
      </Text>
      {!over && (
        <Text style={type.body}>
          {`Even the cheapest delivery would take you ${formatPence(toSavePence)} over your limit.`}
        </Text>
      )}
      <Remedies {...props} />
    </>
  );
}

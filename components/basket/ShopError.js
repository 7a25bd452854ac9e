import { useEffect, useRef } from 'react';
import EmptyState from '../feedback/EmptyState';
import { needsLinking, useShopFailure } from './useShopFailure';

/** A list that the supermarket didn't give. A link that needs renewing leads to Setup, once. */
export default function ShopError({ error, onRetry }) {
  const fail = useShopFailure();
  const led = useRef(false);
  const relink = needsLinking(error);

  useEffect(() => {
    if (!relink || led.current) return;
    led.current = true;
    fail(error);
  }, [relink, error, fail]);

  if (!relink) return <EmptyState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="link-variant-off"
      title={error.message}
      hint="Your basket is kept."
      action={{ label: 'Link supermarket', onPress: () => fail(error) }}
    />
  );
}

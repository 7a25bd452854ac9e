import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectOutdatedBasket } from '../../store/basket/selectors';
import ConfirmDialog from '../ConfirmDialog';

function selectOutdatedOrderId(state) {
  const outdated = selectOutdatedBasket(state);
  return outdated && !outdated.open ? outdated.orderId : null;
}

/** Asks, once for each order, whether to rebuild after the plan has changed since it was sent. */
export default function RebuildQuestion({ onRebuild }) {
  const focused = useIsFocused();
  const orderId = useSelector(selectOutdatedOrderId);
  const [answered, setAnswered] = useState([]);
  const answer = () => setAnswered([...answered, orderId]);

  return (
    <ConfirmDialog
      visible={focused && orderId !== null && !answered.includes(orderId)}
      title="Rebuild the basket?"
      message="Your plan has changed since you sent this week's order. That order stands. Rebuilding makes a new basket with only what you still need."
      confirmLabel="Rebuild"
      cancelLabel="Not now"
      onConfirm={() => {
        answer();
        onRebuild();
      }}
      onDismiss={answer}
    />
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPlanChange, selectUnfinishedOrderId } from '../../store/basket/selectors';
import ConfirmDialog from '../feedback/ConfirmDialog';

const CONFIRMED = 'That order stands. Rebuilding makes a new basket with only what you still need.';
const UNFINISHED = "Its checkout isn't finished, so you can take it back and change it.";

function selectOutdatedOrderId(state) {
  const { kind, basket } = selectPlanChange(state) ?? {};
  return kind === 'plan' && !basket.open ? basket.orderId : null;
}

/** Asks, once for each order, whether to rebuild after the plan has changed since it was sent. */
export default function RebuildQuestion({ onRebuild }) {
  const focused = useIsFocused();
  const orderId = useSelector(selectOutdatedOrderId);
  const unfinished = useSelector(selectUnfinishedOrderId);
  const [answered, setAnswered] = useState([]);
  const answer = () => setAnswered([...answered, orderId]);

  return (
    <ConfirmDialog
      visible={focused && orderId !== null && !answered.includes(orderId)}
      title="Rebuild the basket?"
      message={`Your plan has changed since you sent this week's order. ${unfinished ? UNFINISHED : CONFIRMED}`}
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

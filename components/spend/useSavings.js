import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { buildBasket, viewWeek } from '../../store/basket/actions';
import { useShopFailure } from '../basket/useShopFailure';
import { useTask } from '../hooks/useTask';

/** Takes savings one at a time, since each changes the others, and remembers how to undo each. */
export function useSavings(weekStart, estimated) {
  const dispatch = useDispatch();
  const fail = useShopFailure();
  const [taken, setTaken] = useState([]);
  const task = useTask((work) => work().catch(fail));

  const take = (message, saving) =>
    task.run(async () => {
      // A saving offered on an estimate needs the basket that the estimate stands for.
      if (estimated) await dispatch(buildBasket(weekStart));
      dispatch(viewWeek(weekStart));
      const undo = await dispatch(saving(weekStart));
      setTaken((now) => [...now, { message, undo }]);
    });

  const undo = (entry) =>
    task.run(async () => {
      await dispatch(entry.undo);
      setTaken((now) => now.filter((other) => other !== entry));
    });

  return { taken, take, undo, busy: task.busy };
}

import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { afterBuilding } from '../../store/basket/savings';
import { useShopFailure } from '../basket/useShopFailure';
import { useTask } from '../hooks/useTask';

/** Takes savings one at a time, since each changes the others, and remembers how to undo each. */
export function useSavings(estimated) {
  const dispatch = useDispatch();
  const fail = useShopFailure();
  const [taken, setTaken] = useState([]);
  const task = useTask((work) => work().catch(fail));

  const take = (message, saving) =>
    task.run(async () => {
      const undo = await dispatch(estimated ? afterBuilding(saving) : saving);
      setTaken((now) => [...now, { message, undo }]);
    });

  const undo = (entry) =>
    task.run(async () => {
      await dispatch(entry.undo);
      setTaken((now) => now.filter((other) => other !== entry));
    });

  return { taken, take, undo, busy: task.busy };
}

import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CHIPS, DIETS } from '../../core/recipes.js';
import { updateMe } from '../../store/me';
import ChipRow from '../controls/ChipRow';
import TaskDialog from './TaskDialog';

const DIET_CHIPS = CHIPS.filter(({ id }) => DIETS.includes(id));

export default function DietsDialog({ user, onDismiss }) {
  const dispatch = useDispatch();
  const [dietDefaults, setDietDefaults] = useState(user.dietDefaults);

  return (
    <TaskDialog
      title="Dietary defaults"
      message="Home starts with these filters switched on."
      task={() => dispatch(updateMe({ dietDefaults }))}
      onDismiss={onDismiss}
    >
      <ChipRow
        label="Diets"
        chips={DIET_CHIPS}
        selected={dietDefaults}
        onChange={setDietDefaults}
      />
    </TaskDialog>
  );
}

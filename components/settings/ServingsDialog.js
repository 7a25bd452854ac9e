import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_SERVINGS, MIN_SERVINGS } from '../../core/servings.js';
import { updateMe } from '../../store/me';
import Stepper from '../controls/Stepper';
import TaskDialog from './TaskDialog';

export default function ServingsDialog({ user, onDismiss }) {
  const dispatch = useDispatch();
  const [defaultServings, setDefaultServings] = useState(user.defaultServings);

  return (
    <TaskDialog
      title="Default servings"
      message="Recipes open scaled for this many people."
      task={() => dispatch(updateMe({ defaultServings }))}
      onDismiss={onDismiss}
    >
      <Stepper
        label="default servings"
        value={defaultServings}
        min={MIN_SERVINGS}
        max={MAX_SERVINGS}
        onChange={setDefaultServings}
        style={styles.stepper}
      />
    </TaskDialog>
  );
}

const styles = StyleSheet.create({ stepper: { alignSelf: 'center' } });

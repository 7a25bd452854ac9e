import { useState } from 'react';
import PillButton from '../controls/PillButton';
import TaskDialog from '../settings/TaskDialog';

/** A button that asks before it runs the async `task`. */
export default function ConfirmedButton({ title, message, confirmLabel, task, ...button }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PillButton variant="outline" onPress={() => setAsking(true)} {...button} />
      {asking && (
        <TaskDialog
          destructive
          {...{ title, message, confirmLabel, task }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}

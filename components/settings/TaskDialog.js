import { isTemporary } from '../../api/errors';
import ConfirmDialog from '../feedback/ConfirmDialog';
import { useTask } from '../hooks/useTask';

const taskErrorText = ({ unconfirmed, message }) =>
  unconfirmed ? `That change may not have been saved. ${message}` : message;

/**
 * A dialog, shown while mounted, whose confirm button runs `task`. It closes once that has
 * worked; a failure is shown inside, with what was typed still there. With a `form`, the task
 * gets its checked values. `children` may be a function of the confirm action, for Enter keys.
 */
export default function TaskDialog({ task, form, onDismiss, children, ...props }) {
  const { run, busy, error } = useTask(async (values) => {
    await task(values);
    onDismiss();
  });
  const confirm = form ? form.handleSubmit(run) : () => run();

  return (
    <ConfirmDialog
      visible
      confirmLabel={error && isTemporary(error) ? 'Retry' : 'Save'}
      busy={busy}
      error={error && taskErrorText(error)}
      onConfirm={confirm}
      onDismiss={onDismiss}
      {...props}
    >
      {typeof children === 'function' ? children(confirm) : children}
    </ConfirmDialog>
  );
}

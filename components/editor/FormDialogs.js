import { isTemporary } from '../../api/errors';
import PillButton from '../controls/PillButton';
import ConfirmDialog from '../feedback/ConfirmDialog';
import { isConflict } from './useRecordForm';

const KEEP_EDITING = 'Keep editing';

/** What a form from useRecordForm asks about: a conflict, a failed save and unsaved changes. */
export default function FormDialogs({ editing }) {
  const { error, reset } = editing.saving;
  if (isConflict(error)) {
    return (
      <ConfirmDialog
        visible
        title="Not saved"
        message={`${error.message}. Only one version can be kept.`}
        cancelLabel={KEEP_EDITING}
        onDismiss={reset}
      >
        <PillButton
          variant="outline"
          label="Discard mine, load theirs"
          onPress={editing.loadTheirs}
        />
        <PillButton
          variant="danger"
          label="Replace theirs with mine"
          onPress={editing.overwriteTheirs}
        />
      </ConfirmDialog>
    );
  }

  if (error) {
    return (
      <ConfirmDialog
        visible
        title="That didn't go through"
        message="Everything you typed is still here."
        error={error.message}
        cancelLabel={KEEP_EDITING}
        confirmLabel="Retry"
        onConfirm={isTemporary(error) ? editing.retry : undefined}
        onDismiss={reset}
      />
    );
  }

  return (
    <ConfirmDialog
      destructive
      title="Discard your changes?"
      message="They haven't been saved."
      cancelLabel={KEEP_EDITING}
      confirmLabel="Discard"
      {...editing.guard.question}
    />
  );
}

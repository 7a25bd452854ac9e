import { isTemporary } from '../../api/errors';
import PillButton from '../controls/PillButton';
import ConfirmDialog from '../feedback/ConfirmDialog';
import { isConflict } from './useRecordForm';

const KEEP_EDITING = 'Keep editing';

/**
 * What a form from useRecordForm asks about: a conflict, a failed save and unsaved changes.
 * `mayGoLive()` checks the form before it replaces a version that cooks see.
 */
export default function FormDialogs({ editing, mayGoLive }) {
  const { error, reset } = editing.saving;
  if (isConflict(error)) {
    const goesLive = editing.overwritingGoesLive;
    const warning = goesLive ? ' If you keep yours, cooks will see it straight away.' : '';
    const overwrite = () => (!goesLive || mayGoLive() ? editing.overwriteTheirs() : reset());
    return (
      <ConfirmDialog
        visible
        title="Not saved"
        message={`${error.message}. Only one version can be kept.${warning}`}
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
          label={goesLive ? 'Replace theirs and publish mine' : 'Replace theirs with mine'}
          onPress={overwrite}
        />
      </ConfirmDialog>
    );
  }

  if (error) {
    return (
      <ConfirmDialog
        visible
        title={error.unconfirmed ? 'That may not have gone through' : "That didn't go through"}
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

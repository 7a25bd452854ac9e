import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { isTemporary } from '../../api/errors';
import { pickPicture } from '../../api/uploadPicture';
import { radius, space } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import Banner from '../feedback/Banner';
import { dismissNotice, notify } from '../feedback/notices';
import RecipeImage from '../recipe/RecipeImage';

const UNREADABLE = "That file can't be opened as a picture. Choose another.";

/** The form's `imageKey`. `upload` is the task from useRecordForm. */
export default function PictureField({ control, upload, icon }) {
  const { field } = useController({ control, name: 'imageKey' });
  const [picked, setPicked] = useState(null);

  function send(picture) {
    dismissNotice();
    upload.run(picture);
  }

  async function choose() {
    const picture = await pickPicture().catch(() => void notify(UNREADABLE, { tone: 'error' }));
    if (!picture) return;
    setPicked(picture);
    send(picture);
  }

  const chooseLabel = field.value ? 'Change picture' : 'Add picture';
  const retry = { label: 'Retry', onPress: () => send(picked) };

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <RecipeImage imageKey={field.value} size="thumb" icon={icon} style={styles.picture} />
        <View style={styles.buttons}>
          <PillButton
            compact
            variant="outline"
            label={upload.busy ? 'Uploading…' : chooseLabel}
            busy={upload.busy}
            onPress={choose}
          />
          {Boolean(field.value) && !upload.busy && (
            <PillButton
              compact
              variant="text"
              label="Remove picture"
              onPress={() => field.onChange(null)}
            />
          )}
        </View>
      </View>
      {upload.error && (
        <Banner
          tone="error"
          message={upload.error.message}
          action={isTemporary(upload.error) ? retry : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 120, height: 96, borderRadius: radius.card },
  buttons: { flex: 1, gap: space.xs },
});

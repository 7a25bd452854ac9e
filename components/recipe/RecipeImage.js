import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pictureUri } from '../../api/pictures';
import { colors } from '../../styles/theme';
import { useOnline } from '../hooks/useOnline';
import Icon from '../layout/Icon';

/** A picture by its key, sized by `style`. Pass `size="thumb"` in lists. */
function RecipeImage({ imageKey, size, icon = 'silverware-fork-knife', style }) {
  const online = useOnline();
  const [failedAttempt, setFailedAttempt] = useState(null);
  const uri = imageKey && pictureUri(imageKey, size);
  // A picture that failed is tried again when the connection changes.
  const attempt = `${uri} ${online}`;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && failedAttempt !== attempt ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={imageKey}
          contentFit="cover"
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={32} color={colors.faint} />
      )}
    </View>
  );
}

export default memo(RecipeImage);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.mist,
  },
});

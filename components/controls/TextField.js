import { useId, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, radius, space, type } from '../../styles/theme';
import ErrorText from '../feedback/ErrorText';
import IconButton from './IconButton';

/** A react-hook-form field with its label above, and its error or `hint` below. */
export default function TextField({ control, name, label, hint, secret, style, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [revealed, setRevealed] = useState(false);
  const noteId = useId();

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <View>
        <TextInput
          ref={ref}
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          value={String(value ?? '')}
          onChangeText={onChange}
          onBlur={onBlur}
          error={Boolean(error)}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colors.muted}
          outlineStyle={styles.outline}
          contentStyle={[secret && styles.besideEye, props.multiline && styles.lines]}
          style={!props.multiline && styles.line}
          dense
          {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
          {...props}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={`${revealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={() => setRevealed(!revealed)}
            style={styles.eye}
          />
        )}
      </View>
      <ErrorText id={noteId}>{error?.message}</ErrorText>
      {!error && Boolean(hint) && (
        <Text id={noteId} style={type.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  label: { ...type.strong, fontSize: 14, color: colors.softInk },
  line: { minHeight: 48, justifyContent: 'center' },
  lines: { minHeight: 96, paddingTop: space.md, paddingBottom: space.md },
  outline: { borderRadius: radius.card },
  besideEye: { paddingRight: 48 },
  eye: { position: 'absolute', top: 0, right: space.xs, bottom: 0 },
});

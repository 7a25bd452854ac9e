import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import Icon from '../layout/Icon';
import IconButton from './IconButton';

/** `label` is both the placeholder and the accessible name. */
export default function SearchField({ label, value, onChangeText, style, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, focused && styles.focused, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton icon="close" size={20} label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.paleBlue,
    backgroundColor: colors.paleBlue,
  },
  focused: { borderColor: colors.deepGreen },
  // The pill's border shows focus, in place of the browser's square outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

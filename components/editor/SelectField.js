import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';
import CheckRow from '../controls/CheckRow';
import Touchable from '../controls/Touchable';
import ConfirmDialog from '../feedback/ConfirmDialog';
import Icon from '../layout/Icon';
import { formStyles } from './formStyles';

/**
 * Opens `options` (`{value, label, short?}`) in a dialog. A field that holds a list takes several.
 * `title` names it in full where `label` leans on its surroundings; `children` go below the options.
 */
export default function SelectField({
  control,
  name,
  label,
  title = label,
  placeholder,
  options,
  style,
  children,
}) {
  const { field } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const several = Array.isArray(field.value);
  const holds = (value) => [field.value].flat().includes(value);
  const chosen = options
    .filter(({ value }) => holds(value))
    .map((option) => option.short ?? option.label)
    .join(', ');

  function choose(tapped) {
    const toggled = options
      .map(({ value }) => value)
      .filter((value) => (value === tapped ? !holds(value) : holds(value)));
    field.onChange(several ? toggled : tapped);
    setOpen(several);
  }

  return (
    <View style={[formStyles.field, style]}>
      <Text aria-hidden style={formStyles.label}>
        {label}
      </Text>
      <Touchable
        aria-label={`${title}: ${chosen || placeholder}`}
        onPress={() => setOpen(true)}
        style={styles.box}
      >
        <Text style={[styles.value, !chosen && styles.placeholder]}>{chosen || placeholder}</Text>
        <Icon name="menu-down" />
      </Touchable>
      <ConfirmDialog
        visible={open}
        title={title}
        cancelLabel={several ? 'Done' : 'Cancel'}
        onDismiss={() => setOpen(false)}
      >
        <View role={several ? 'group' : 'radiogroup'} aria-label={title}>
          {options.map((option) => (
            <CheckRow
              key={option.value}
              role={several ? 'checkbox' : 'radio'}
              label={option.label}
              checked={holds(option.value)}
              onPress={() => choose(option.value)}
            />
          ))}
        </View>
        {children}
      </ConfirmDialog>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  value: { ...type.body, flex: 1, paddingVertical: space.xs },
  placeholder: { color: colors.muted },
});

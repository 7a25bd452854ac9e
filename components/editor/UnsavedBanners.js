import { StyleSheet } from 'react-native';
import { selectUnsavedForms } from '../../store/unsavedForms';
import { space } from '../../styles/theme';
import Banner from '../feedback/Banner';
import { useFocusedSelector } from '../hooks/useFocusedSelector';

/** The way back into each unsaved form of one `kind`. `onOpen` gets the record's id, if it has one. */
export default function UnsavedBanners({ kind, onOpen }) {
  const forms = Object.values(useFocusedSelector(selectUnsavedForms));
  return forms
    .filter((form) => form.kind === kind)
    .map(({ key, record, values }) => (
      <Banner
        key={key}
        icon="pencil-outline"
        message={`Unsaved changes to ${values.title || values.displayName || `a new ${kind}`}`}
        action={{ label: 'Continue', onPress: () => onOpen(record.id) }}
        style={styles.banner}
      />
    ));
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.xs },
});

import { useState } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** Tells screen readers when the total crosses the limit, either way, and not at every other tap. */
export default function CrossingAnnouncer({ over, message }) {
  const [last, setLast] = useState({ over, said: '' });
  if (last.over !== over) {
    setLast({ over, said: over ? `Warning: ${message}` : `No longer over your limit. ${message}` });
  }

  useAnnouncement(last.said);

  if (Platform.OS !== 'web') return null;
  return (
    <Text role="status" style={styles.unseen}>
      {last.said}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});

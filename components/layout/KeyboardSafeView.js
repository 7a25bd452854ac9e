import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills its parent, and shrinks to stay above the keyboard. */
export default function KeyboardSafeView({ style, children }) {
  const frame = useRef(null);
  const [top, setTop] = useState(0);

  // Android draws edge to edge, so it needs the padding as much as iOS does.
  return (
    <View
      ref={frame}
      collapsable={false}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
      style={[styles.fill, style]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

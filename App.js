import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Providers from './components/app/Providers';
import NoticeHost from './components/feedback/NoticeHost';
import Navigation from './routes/Navigation';
import { createStore, startStore } from './store';
import { colors, MAX_WIDTH } from './styles/theme';

export default function App() {
  const [store] = useState(createStore);
  useEffect(() => startStore(store), [store]);

  return (
    <Providers store={store}>
      <StatusBar style="dark" />
      <View style={styles.window}>
        <View style={styles.column}>
          <Navigation />
          <NoticeHost />
        </View>
      </View>
    </Providers>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.mist },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, backgroundColor: colors.white },
});

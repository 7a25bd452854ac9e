import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { paperTheme } from '../../styles/theme';
import Icon from '../layout/Icon';

const paperSettings = { icon: ({ name, size, color }) => <Icon {...{ name, size, color }} /> };

export default function Providers({ store, children }) {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          {children}
        </PaperProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

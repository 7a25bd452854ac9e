import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { dismissNotice } from '../components/feedback/notices';
import { forgetDialogs } from '../components/feedback/useDialogTurn';
import { addAppStateListener, resetDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () => require('./device').netInfo);
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-file-system', () => require('./device').fileSystem);
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => require('./device').linking);
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(),
}));
jest.mock('expo-image', () => {
  const { Image } = require('react-native');
  const ExpoImage = (props) => <Image {...props} />;
  return {
    Image: Object.assign(ExpoImage, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }),
  };
});

// The icon font loads after the first render, outside any test's control.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

// Nothing is laid out under Jest, so the list is told that it fills a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

beforeEach(async () => {
  AppState.addEventListener.mockImplementation(addAppStateListener);
  resetDevice();
  dismissNotice();
  forgetDialogs();
  await AsyncStorage.clear();
});

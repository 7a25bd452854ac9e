// Stand-ins for expo-notifications' native modules, after their Swift and Kotlin source. The
// library's own JavaScript runs on top of them.
import { Platform } from 'react-native';

const pending = new Map();
const channels = new Map();
let granted;

export const notifications = {
  /** What the user will answer, and how often they were asked. */
  allow: true,
  questions: 0,
  /** What will be delivered: `{title, body, sound, at, channel}`, soonest first. */
  pending: () => [...pending.values()].sort((a, b) => a.at - b.at),
};

export const scheduler = {
  async scheduleNotificationAsync(id, content, { timestamp, channelId }) {
    const at = Platform.OS === 'ios' ? Math.floor(timestamp / 1000) * 1000 : timestamp;
    if (at <= Date.now() && Platform.OS === 'ios') throw new Error('The interval must be over 0');
    if (at > Date.now() && granted)
      pending.set(id, { ...content, at, channel: channels.get(channelId) });
    return id;
  },
  cancelAllScheduledNotificationsAsync: async () => pending.clear(),
};

export const permissions = {
  async requestPermissionsAsync() {
    const canAsk = Platform.OS === 'ios' || channels.size > 0;
    if (canAsk && granted === undefined) {
      notifications.questions += 1;
      granted = notifications.allow;
    }
    return { granted: granted === true };
  },
};

export const channelManager = {
  setNotificationChannelAsync: async (id, channel) => channels.set(id, channel).get(id),
};

const mockModule = (name) => ({ __esModule: true, default: require('./notifications')[name] });
jest.mock('expo-notifications/build/NotificationScheduler', () => mockModule('scheduler'));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () =>
  mockModule('permissions'),
);
jest.mock('expo-notifications/build/NotificationChannelManager', () =>
  mockModule('channelManager'),
);
// Loaded with the library, but unused here.
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

beforeEach(() => {
  Object.assign(notifications, { allow: true, questions: 0 });
  granted = undefined;
  pending.clear();
  channels.clear();
});

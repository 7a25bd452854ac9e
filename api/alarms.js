// Local notifications, which the phone delivers with the screen locked or the app closed.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createQueue } from './queue';

const CHANNEL_ID = 'timers';
// Android fixes a channel's settings when it is first made: new ones need a new id.
const CHANNEL = {
  name: 'Cooking timers',
  importance: Notifications.AndroidImportance.HIGH,
  audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  enableVibrate: true,
};

const inOrder = createQueue();

// Without a handler, one that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function askPermission() {
  // Android 13 shows its question only to an app that has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, CHANNEL);
  }
  const ios = { allowAlert: true, allowSound: true };
  return (await Notifications.requestPermissionsAsync({ ios })).granted;
}

const isAhead = ({ at }) => at > Date.now();

const schedule = ({ at, title, body }) =>
  Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS drops the milliseconds, and refuses a time that has then passed.
      date: Math.ceil(at / 1000) * 1000,
      channelId: CHANNEL_ID,
    },
  });

/**
 * Makes the device ring for exactly these `{at, title, body}`, asking permission when the first is
 * set. Resolves to false if they won't ring, and never rejects.
 */
export const setAlarms = (alarms) =>
  inOrder(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    if (!alarms.some(isAhead)) return true;
    if (!(await askPermission())) return false;
    await Promise.all(alarms.filter(isAhead).map(schedule));
    return true;
  }).catch(() => false);

import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { reminderMessage } from '../src/shared/reminders/reminderMessage';

const CHANNEL = 'daily-reminder';

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/**
 * Reminders as notifications that the phone itself keeps. No push token is ever asked for.
 * @type {import('../src/shared/reminders/reminderLayer').Reminders}
 */
export const reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android shows its prompt only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Daily reminder',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async schedule(time) {
    await Notifications.scheduleNotificationAsync({
      content: { ...reminderMessage(time), sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL,
      },
    });
  },

  cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),

  openSettings: () => Linking.openSettings(),
};

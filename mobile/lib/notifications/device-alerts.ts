import { endpoints } from '@tallyshift/core';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { SystemAlerts } from './system-alerts';

const TASK = 'check-inbox';
const CHANNEL = 'inbox';
const CHECK_EVERY_MINUTES = 15;

// Without this, an alert is dropped while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const deviceAlerts: SystemAlerts = {
  async permission() {
    // Not `status`, which on Android is "denied" before anyone was asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },

  ask: () => Notifications.requestPermissionsAsync(),

  openSettings: () => void Linking.openSettings(),

  async show(row) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Schedule changes and requests',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: row.id,
      content: { title: row.title, body: row.text, sound: true, data: { row } },
      trigger: { channelId: CHANNEL },
    });
  },

  showCount: (unread) => Notifications.setBadgeCountAsync(unread),

  onPress(listener) {
    function hear(response: Notifications.NotificationResponse | null) {
      const sent = response?.notification.request.content.data?.row;
      const row = endpoints.getNotification.reply.safeParse(sent).data;
      if (!row) return;
      Notifications.clearLastNotificationResponse();
      listener(row);
    }
    hear(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },

  defineBackgroundCheck: (check) =>
    defineTask(TASK, () =>
      check().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    ),

  start: () => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: CHECK_EVERY_MINUTES }),

  stop() {
    Notifications.clearLastNotificationResponse();
    return Promise.all([
      BackgroundTask.unregisterTaskAsync(TASK),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setBadgeCountAsync(0),
    ]);
  },
};

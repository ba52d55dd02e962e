// The package's entry point also sets up push tokens, which this app does not use and Expo Go on Android throws on.
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import { addNotificationResponseReceivedListener } from 'expo-notifications/build/NotificationsEmitter';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Platform } from 'react-native';
import type { Alerts } from '../notifier/notifier';

const CHANNEL = 'assignments';
const ANDROID = Platform.OS === 'android';

export const alerts: Alerts = {
  async prepare(name) {
    // Without a handler nothing shows while the app is in front, and Android shows no banner for a silent one.
    const behaviour = {
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: ANDROID,
      shouldSetBadge: false,
    };
    setNotificationHandler({ handleNotification: async () => behaviour });
    if (ANDROID) await setNotificationChannelAsync(CHANNEL, { name, importance: AndroidImportance.HIGH });
  },
  ask: async () => (await requestPermissionsAsync()).granted,
  async show({ id, text }) {
    if (!(await getPermissionsAsync()).granted) return;
    const trigger = ANDROID ? { channelId: CHANNEL } : null;
    await scheduleNotificationAsync({ identifier: id, content: { body: text }, trigger });
  },
  onOpen(listener) {
    const subscription = addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};

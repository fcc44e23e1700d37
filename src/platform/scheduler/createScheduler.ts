import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ALERTS } from '@/constants/alerts';
import type { AlertScheduler, Clock, Permission } from '@/src/state/services';

const CHANNEL_ID = 'holdover-limits';

/** Idempotent. Returns the channel with the user's own changes applied, or null on iOS. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: ALERTS.channel,
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 500, 250, 500],
  });
}

async function getPermission(hasPrompted: boolean): Promise<Permission> {
  const channel = await ensureChannel();
  const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  // `status` is not used: Android 13 reports "denied" before the first prompt.
  if (!granted) return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';

  // The user can silence the channel, banners or sound while the permission stays granted.
  const isChannelSilent = channel && channel.importance < Notifications.AndroidImportance.DEFAULT;
  const isSilent = isChannelSilent || ios?.allowsAlert === false || ios?.allowsSound === false;
  return isSilent ? 'denied' : 'granted';
}

function onAlertTapped(listener: () => void): () => void {
  function handleResponse() {
    Notifications.clearLastNotificationResponse();
    listener();
  }
  // A tap that launched the app was delivered before this subscription.
  if (Notifications.getLastNotificationResponse()) handleResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** The operating system times the alerts, so `_clock` is unused on phones. */
export function createScheduler(_clock: Clock): AlertScheduler {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  let hasPrompted = false;

  return {
    needsAppOpen: false,
    permission: () => getPermission(hasPrompted),
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    onAlertTapped,
    cancel: Notifications.cancelScheduledNotificationAsync,

    async schedule(id, date, text) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          ...text,
          sound: true,
          interruptionLevel: 'timeSensitive',
          priority: Notifications.AndroidNotificationPriority.MAX,
          // iOS stores a date trigger as an interval, so `pending` could not recover the date.
          data: { fireAt: date.getTime() },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },

    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        date: new Date(Number(content.data?.fireAt)),
      }));
    },

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await ensureChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasPrompted = true;
    },
  };
}

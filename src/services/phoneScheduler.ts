import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';
import type { Alarm, ReminderPermission, ReminderScheduler } from './reminderScheduler';

const CHANNEL_ID = 'sale-reminders';
const EXACT_ALARM_SETTINGS = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';
const FIRST_API_WITH_EXACT_ALARM_SWITCH = 31;

const alarmData = v.object({ propertyId: v.string(), fireAt: v.string() });

function alarmOf({ identifier, content }: Notifications.NotificationRequest): Alarm | null {
  const data = v.safeParse(alarmData, content.data);
  if (!data.success) return null;
  return { ...data.output, id: identifier, title: content.title ?? '', body: content.body ?? '' };
}

function iosPermission({ ios }: Notifications.NotificationPermissionsStatus): ReminderPermission {
  // Provisional permission delivers too, and shows only in `ios.status`.
  if (ios?.status === Notifications.IosAuthorizationStatus.NOT_DETERMINED) return 'unasked';
  return ios?.status === Notifications.IosAuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function androidPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<ReminderPermission> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  if (status === 'granted') return 'granted';
  // Never asked and refused once read alike. The channel, made just before asking, tells them apart.
  return canAskAgain && !channel ? 'unasked' : 'denied';
}

export function createPhoneScheduler(): ReminderScheduler {
  const permissionOf = Platform.OS === 'android' ? androidPermission : iosPermission;
  let lastTap: string | null = null;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    readPermission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    askPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
    async nameChannel(name) {
      if (Platform.OS !== 'android') return;
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    },
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => alarmOf(request) ?? []);
    },
    schedule: ({ id, propertyId, fireAt, title, body }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS lists a date trigger as an interval, so the time travels in the data too.
        content: { title, body, sound: true, data: { propertyId, fireAt } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
          channelId: CHANNEL_ID,
        },
      }),
    cancel: Notifications.cancelScheduledNotificationAsync,
    onOpened(listener) {
      function deliver({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const alarm = alarmOf(notification.request);
        // The tap that starts the app can arrive both as the last response and as an event.
        const tap = `${notification.request.identifier} ${notification.date}`;
        if (!alarm || tap === lastTap) return;
        lastTap = tap;
        listener(alarm.propertyId);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
      const waiting = Notifications.getLastNotificationResponse();
      if (waiting) deliver(waiting);
      return () => subscription.remove();
    },
    openSystemSettings: () => void Linking.openSettings(),
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= FIRST_API_WITH_EXACT_ALARM_SWITCH
        ? () => void Linking.sendIntent(EXACT_ALARM_SETTINGS)
        : null,
  };
}

// First, since it must replace the native side before expo-notifications' own code loads.
import { emitNative, native, resetNative } from '../support/nativeNotifications';
import { AndroidImportance, IosAuthorizationStatus } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createPhoneScheduler } from '../../src/services/phoneScheduler';
import type { Alarm } from '../../src/services/reminderScheduler';
import { addProperty } from '../../src/state/propertyActions';
import { createReminderSync } from '../../src/state/reminderSync';
import { makeFacts } from '../support/builders';
import { launch } from '../support/memoryNotebook';
import { WORDING } from '../support/reminderApp';

const TAPPED = 'onDidReceiveNotificationResponse';
const alarm: Alarm = {
  id: 'sale:1',
  propertyId: 'sale',
  fireAt: '2027-01-14T00:00:00.000Z',
  title: 'D-1 2026타경90412',
  body: '10:00, Seoul Western District Court, ₩80,000,000',
};

function requestOf({ id, title, body, ...data }: Alarm): object {
  const payload = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { identifier: id, content: { title, body, ...payload } };
}

const tapOn = (request: object, date = 1): object => ({ notification: { request, date } });
const foreignRequest = { identifier: 'other', content: { title: null, body: null } };

beforeEach(resetNative);

describe('scheduling', () => {
  test('sets a date trigger under the given id, on the channel', async () => {
    native.scheduleNotificationAsync.mockResolvedValue('returned-id');
    expect(await createPhoneScheduler().schedule(alarm)).toBe('returned-id');
    const { id, title, body, ...data } = alarm;
    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith(
      id,
      { title, body, sound: true, data },
      { type: 'date', timestamp: Date.UTC(2027, 0, 14), channelId: 'sale-reminders' },
    );
  });

  test('lists its own pending alarms', async () => {
    native.getAllScheduledNotificationsAsync.mockResolvedValue([requestOf(alarm), foreignRequest]);
    expect(await createPhoneScheduler().listPending()).toEqual([alarm]);
  });

  test('cancels by id', async () => {
    await createPhoneScheduler().cancel(alarm.id);
    expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith(alarm.id);
  });

  test('shows a reminder that arrives in the foreground', async () => {
    createPhoneScheduler();
    await emitNative('onHandleNotification', { id: 'task', ...tapOn(requestOf(alarm)) });
    expect(native.handleNotificationAsync).toHaveBeenCalledWith('task', {
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('a tap', () => {
  test('opens its property until the listener leaves', async () => {
    const opened = jest.fn();
    const leave = createPhoneScheduler().onOpened(opened);
    await emitNative(TAPPED, tapOn(foreignRequest));
    await emitNative(TAPPED, tapOn(requestOf(alarm), 1));
    await emitNative(TAPPED, tapOn(requestOf(alarm), 2));
    leave();
    await emitNative(TAPPED, tapOn(requestOf(alarm), 3));
    expect(opened.mock.calls).toEqual([['sale'], ['sale']]);
  });

  test('that started the app is delivered once and then cleared', async () => {
    native.getLastNotificationResponse.mockReturnValue(tapOn(requestOf(alarm)));
    const opened = jest.fn();
    createPhoneScheduler().onOpened(opened);
    expect(opened).toHaveBeenCalledWith('sale');
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
    await emitNative(TAPPED, tapOn(requestOf(alarm)));
    expect(opened).toHaveBeenCalledTimes(1);
  });
});

test("opens the app's page in system settings", () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  createPhoneScheduler().openSystemSettings();
  expect(openSettings).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test.each([
    ['NOT_DETERMINED', 'undetermined', 'unasked'],
    ['DENIED', 'denied', 'denied'],
    ['AUTHORIZED', 'granted', 'granted'],
    ['PROVISIONAL', 'undetermined', 'granted'],
  ] as const)('iOS permission %s, reported as %s, is %s', async (name, status, permission) => {
    const answer = { status, ios: { status: IosAuthorizationStatus[name] } };
    native.getPermissionsAsync.mockResolvedValue(answer);
    native.requestPermissionsAsync.mockResolvedValue(answer);
    expect(await createPhoneScheduler().readPermission()).toBe(permission);
    expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(await createPhoneScheduler().askPermission()).toBe(permission);
  });

  test('iOS has no exact-alarm switch', () => {
    expect(createPhoneScheduler().openExactAlarmSettings).toBeNull();
  });
} else {
  const notGranted = { status: 'denied', granted: false, canAskAgain: true };
  const granted = { status: 'granted', granted: true, canAskAgain: true };

  test.each([
    ['granted', 'when allowed', granted, null],
    ['denied', 'when switched off before Android 13', { ...notGranted, canAskAgain: false }, null],
    ['denied', 'when only the channel is off', granted, { importance: AndroidImportance.NONE }],
  ])('Android permission is %s %s', async (permission, _, answer, channel) => {
    native.getPermissionsAsync.mockResolvedValue(answer);
    native.getNotificationChannelAsync.mockResolvedValue(channel);
    expect(await createPhoneScheduler().readPermission()).toBe(permission);
  });

  test('Android counts as denied only after a refusal, and is not asked twice', async () => {
    native.getPermissionsAsync.mockResolvedValue(notGranted);
    native.getNotificationChannelAsync.mockResolvedValue(null);
    native.setNotificationChannelAsync.mockImplementation(async (_: string, channel: object) => {
      native.getNotificationChannelAsync.mockResolvedValue(channel);
      native.requestPermissionsAsync.mockResolvedValue(notGranted);
    });

    async function permissionAfterLaunch(saleDate: string | null): Promise<string> {
      const notebook = await launch();
      const sync = createReminderSync(notebook, createPhoneScheduler());
      const stop = sync.start(WORDING);
      addProperty(notebook, makeFacts({ saleDate }));
      await sync.refresh();
      stop();
      return sync.store.getState().permission;
    }

    expect(await permissionAfterLaunch(null)).toBe('unasked');
    expect(await permissionAfterLaunch('2027-01-15T10:00')).toBe('denied');
    expect(await permissionAfterLaunch(null)).toBe('denied');
    expect(await permissionAfterLaunch('2027-01-22T10:00')).toBe('denied');
    expect(native.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(native.setNotificationChannelAsync.mock.calls).toEqual([
      ['sale-reminders', { name: WORDING.channelName, importance: AndroidImportance.HIGH }],
    ]);
  });

  test('the exact-alarm switch is offered from Android 12', () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    const apiLevel = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    expect(createPhoneScheduler().openExactAlarmSettings).toBeNull();
    apiLevel.mockReturnValue(31);
    createPhoneScheduler().openExactAlarmSettings?.();
    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });
}

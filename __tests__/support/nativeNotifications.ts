type Subscription = { event: string; listener(payload: object): unknown };

const subscriptions = new Set<Subscription>();

const calls = {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  handleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
};

export async function emitNative(event: string, payload: object): Promise<void> {
  const listening = [...subscriptions].filter((subscription) => subscription.event === event);
  await Promise.all(listening.map(({ listener }) => listener(payload)));
}

/** Takes the place of expo-notifications' Swift and Kotlin modules. */
export const native = {
  ...calls,
  // Expo treats an object with this name as its own event emitter.
  __expo_module_name__: 'Notifications',
  getRegistrationInfoAsync: async (): Promise<null> => null,
  emit: emitNative,
  addListener(event: string, listener: Subscription['listener']): { remove(): void } {
    const subscription = { event, listener };
    subscriptions.add(subscription);
    return { remove: () => void subscriptions.delete(subscription) };
  },
};

export function resetNative(): void {
  subscriptions.clear();
  Object.values(calls).forEach((call) => call.mockReset());
}

const core: { requireNativeModule(name: string): unknown } = jest.requireMock('expo-modules-core');
const requireOther = core.requireNativeModule;
core.requireNativeModule = (name) => (name.includes('Notification') ? native : requireOther(name));

// The preset poses as Expo Go, and these tests are about the released app.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

import type {
  Alarm,
  ReminderPermission,
  ReminderScheduler,
} from '../../src/services/reminderScheduler';

export type SchedulerSwitches = {
  permission: ReminderPermission;
  schedulingFails: boolean;
  pending: Alarm[];
};

type Switches = {
  getState(): SchedulerSwitches;
  setState(change: Partial<SchedulerSwitches>): void;
};

export type SchedulerStandIn = ReminderScheduler & { tap(propertyId: string): void };

// Like iOS, it keeps the last added and not the soonest.
const KEPT = 64;

export function createSchedulerStandIn(switches: Switches): SchedulerStandIn {
  const listeners = new Set<(propertyId: string) => void>();
  const pendingExcept = (id: string): Alarm[] =>
    switches.getState().pending.filter((alarm) => alarm.id !== id);
  const grant = (): void => switches.setState({ permission: 'granted' });

  return {
    readPermission: async () => switches.getState().permission,
    async askPermission() {
      if (switches.getState().permission === 'unasked') grant();
      return switches.getState().permission;
    },
    nameChannel: async () => {},
    listPending: async () => switches.getState().pending,
    async schedule(alarm) {
      if (switches.getState().schedulingFails) throw new Error('Scheduling is switched to fail');
      switches.setState({ pending: [...pendingExcept(alarm.id), alarm].slice(-KEPT) });
      return alarm.id;
    },
    cancel: async (id) => switches.setState({ pending: pendingExcept(id) }),
    onOpened(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSystemSettings: grant,
    openExactAlarmSettings: null,
    tap: (propertyId) => listeners.forEach((listener) => listener(propertyId)),
  };
}

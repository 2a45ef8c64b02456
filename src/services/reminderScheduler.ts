import type { Instant } from '../domain/model';

export type ReminderPermission = 'granted' | 'denied' | 'unasked';

/** A reminder as the phone holds it. */
export type Alarm = {
  id: string;
  propertyId: string;
  fireAt: Instant;
  title: string;
  body: string;
};

export type ReminderScheduler = {
  readPermission(): Promise<ReminderPermission>;
  /** Shows the system's question. The channel must be named first. */
  askPermission(): Promise<ReminderPermission>;
  /** Creates or renames the entry under which Android's settings list the reminders. */
  nameChannel(name: string): Promise<void>;
  listPending(): Promise<Alarm[]>;
  /** Replaces a pending alarm of the same id, and resolves to the id that the phone reports. */
  schedule(alarm: Alarm): Promise<string>;
  cancel(id: string): Promise<void>;
  /** Reports each tap once, also the one that started the app. */
  onOpened(listener: (propertyId: string) => void): () => void;
  openSystemSettings(): void;
  /** Null where the system has no such switch. */
  openExactAlarmSettings: (() => void) | null;
};

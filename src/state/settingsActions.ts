import { REMINDER_OFFSETS, type ReminderOffset, type Settings } from '../domain/model';
import type { Notebook } from './notebook';

export function changeSettings({ store, repository }: Notebook, change: Partial<Settings>): void {
  const settings = { ...store.getState().settings, ...change };
  repository.putSettings(settings);
  store.setState({ settings });
}

export function acknowledgeDisclaimer(notebook: Notebook): void {
  changeSettings(notebook, { disclaimerAcknowledgedAt: notebook.now().toISOString() });
}

export function setReminderOffset(notebook: Notebook, offset: ReminderOffset, on: boolean): void {
  const { reminderOffsets } = notebook.store.getState().settings;
  changeSettings(notebook, {
    reminderOffsets: REMINDER_OFFSETS.filter((each) =>
      each === offset ? on : reminderOffsets.includes(each),
    ),
  });
}

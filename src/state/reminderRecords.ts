import type { Reminder } from '../domain/model';
import type { Notebook } from './notebook';
import { putProperty } from './propertyActions';

type ReminderFacts = Omit<Reminder, 'id'>;

function sameFacts(a: ReminderFacts, b: ReminderFacts | undefined): boolean {
  return (
    a.offsetDays === b?.offsetDays &&
    a.fireAt === b.fireAt &&
    a.osNotificationId === b.osNotificationId
  );
}

/** Makes these the notebook's only reminders, and writes just the properties that differ. */
export function recordReminders(notebook: Notebook, all: readonly ReminderFacts[]): void {
  const byProperty = new Map<string, ReminderFacts[]>();
  for (const facts of all)
    byProperty.set(facts.propertyId, [...(byProperty.get(facts.propertyId) ?? []), facts]);

  for (const property of notebook.store.getState().properties.values()) {
    const stored = property.reminders;
    const current = byProperty.get(property.id) ?? [];
    const unchanged =
      current.length === stored.length &&
      current.every((facts, index) => sameFacts(facts, stored[index]));
    if (unchanged) continue;
    const reminders = current.map((facts) => ({
      ...facts,
      id: stored.find(({ offsetDays }) => offsetDays === facts.offsetDays)?.id ?? notebook.newId(),
    }));
    putProperty(notebook, { ...property, reminders });
  }
}

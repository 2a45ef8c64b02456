import { REMINDER_OFFSETS, type Property, type ReminderOffset } from '../domain/model';
import { planReminders } from '../domain/reminderPlan';
import type { Alarm } from '../services/reminderScheduler';
import type { NotebookState } from './notebook';

type AlarmText = Pick<Alarm, 'title' | 'body'>;

export type DescribeReminder = (property: Property, offsetDays: ReminderOffset) => AlarmText;

export function sameText(a: AlarmText, b: AlarmText): boolean {
  return a.title === b.title && a.body === b.body;
}

/** What the changes between two states mean for reminders. Untouched properties cost one lookup. */
export function reminderChanges(
  before: NotebookState,
  after: NotebookState,
  describe: DescribeReminder,
  now: Date,
): { outdated: boolean; futureSaleSaved: boolean } {
  const redated: Property[] = [];
  let reworded = false;
  let kept = 0;
  for (const property of after.properties.values()) {
    const old = before.properties.get(property.id);
    if (old) kept += 1;
    if (old === property) continue;
    if (old?.saleDate !== property.saleDate) redated.push(property);
    else
      reworded ||= property.reminders.some(
        ({ offsetDays }) => !sameText(describe(old, offsetDays), describe(property, offsetDays)),
      );
  }
  return {
    outdated:
      reworded ||
      redated.length > 0 ||
      kept < before.properties.size ||
      before.settings.reminderOffsets !== after.settings.reminderOffsets,
    futureSaleSaved: planReminders(redated, REMINDER_OFFSETS, now).length > 0,
  };
}

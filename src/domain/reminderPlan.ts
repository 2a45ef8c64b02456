import { dayOf } from './days';
import type { Day, Instant, Property, Reminder, ReminderOffset } from './model';

export type Sale = Pick<Property, 'id' | 'saleDate'>;
export type PlannedReminder = Pick<Reminder, 'propertyId' | 'offsetDays' | 'fireAt'>;

type Morning = Omit<PlannedReminder, 'propertyId'>;

const REMINDER_HOUR = 9;

// Counted in calendar days, because subtracting hours would move 09:00 across a clock change.
function morningsBefore(day: Day, offsets: readonly ReminderOffset[], now: Date): Morning[] {
  const sale = new Date(day);
  return offsets.flatMap((offsetDays) => {
    const date = sale.getUTCDate() - offsetDays;
    const morning = new Date(sale.getUTCFullYear(), sale.getUTCMonth(), date, REMINDER_HOUR);
    return morning > now ? [{ offsetDays, fireAt: morning.toISOString() }] : [];
  });
}

// Ties go to the nearer sale and then by id, so that every launch picks the same soonest.
function bySoonest(a: PlannedReminder, b: PlannedReminder): number {
  if (a.fireAt !== b.fireAt) return a.fireAt < b.fireAt ? -1 : 1;
  return a.offsetDays - b.offsetDays || (a.propertyId < b.propertyId ? -1 : 1);
}

/** Every reminder still to come, at 09:00 local time, soonest first. */
export function planReminders(
  sales: readonly Sale[],
  offsets: readonly ReminderOffset[],
  now: Date,
): PlannedReminder[] {
  const morningsByDay = new Map<Day, Morning[]>();
  const plan: PlannedReminder[] = [];
  for (const { id, saleDate } of sales) {
    if (!saleDate) continue;
    const day = dayOf(saleDate);
    const mornings = morningsByDay.get(day) ?? morningsBefore(day, offsets, now);
    morningsByDay.set(day, mornings);
    for (const { offsetDays, fireAt } of mornings)
      plan.push({ propertyId: id, offsetDays, fireAt });
  }
  return plan.sort(bySoonest);
}

/** The last morning that the soonest `count` cover in full, or null when none is left waiting. */
export function coverageOf(
  plan: readonly PlannedReminder[],
  count: number,
  now: Date,
): Instant | null {
  const firstWaiting = plan[count];
  if (!firstWaiting) return null;
  const firstShort = plan.findIndex(({ fireAt }) => fireAt === firstWaiting.fireAt);
  return plan[firstShort - 1]?.fireAt ?? now.toISOString();
}

import moment from 'moment';
import { dayOf } from './days';
import type { Day, Property } from './model';

/** `2027-01`. */
export type Month = string;

const MONTH_FORMAT = 'YYYY-MM';
const WEEKS_SHOWN = 6;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  return moment.utc(month, MONTH_FORMAT).add(months, 'months').format(MONTH_FORMAT);
}

/** Always six weeks from Sunday, so the grid keeps its height. Other months' days are null. */
export function monthWeeks(month: Month): (Day | null)[][] {
  const first = moment.utc(month, MONTH_FORMAT);
  const [offset, length] = [first.day(), first.daysInMonth()];
  return Array.from({ length: WEEKS_SHOWN }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const date = week * 7 + weekday - offset + 1;
      return date >= 1 && date <= length ? `${month}-${String(date).padStart(2, '0')}` : null;
    }),
  );
}

export function salesByDay(properties: Iterable<Property>): Map<Day, Property[]> {
  const days = new Map<Day, Property[]>();
  for (const property of properties) {
    if (!property.saleDate) continue;
    const day = dayOf(property.saleDate);
    const sales = days.get(day);
    if (sales) sales.push(property);
    else days.set(day, [property]);
  }
  return days;
}

/** The first day after this one with a sale that has not ended. */
export function nextSaleDay(saleDays: Iterable<Day>, after: Day, today: Day): Day | undefined {
  return [...saleDays].filter((day) => day > after && day >= today).sort()[0];
}

export function countSalesIn(month: Month, sales: ReadonlyMap<Day, Property[]>): number {
  return [...sales].reduce(
    (count, [day, held]) => count + (monthOf(day) === month ? held.length : 0),
    0,
  );
}

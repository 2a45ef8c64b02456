import moment from 'moment';
import type { Day, WallClock } from './model';

const DAY_FORMAT = 'YYYY-MM-DD';

export function localDay(now: Date): Day {
  return moment(now).format(DAY_FORMAT);
}

export function dayOf(saleDate: WallClock): Day {
  return saleDate.slice(0, 10);
}

export function timeOf(saleDate: WallClock): string {
  return saleDate.slice(11);
}

// Days are counted in UTC, where no clock change makes one longer than another.
export function addDays(day: Day, days: number): Day {
  return moment.utc(day, DAY_FORMAT).add(days, 'days').format(DAY_FORMAT);
}

/** Zero through the whole day of the sale, negative once it has ended. */
export function daysUntil(saleDate: WallClock | Day, today: Day): number {
  return moment.utc(dayOf(saleDate), DAY_FORMAT).diff(moment.utc(today, DAY_FORMAT), 'days');
}

export function msUntilTomorrow(now: Date): number {
  return moment(now).endOf('day').diff(now) + 1;
}

import moment from 'moment';
import { foldText } from './plainText';

export type DateRefusal =
  | 'empty'
  | 'yearFirst'
  | 'yearRange'
  | 'incomplete'
  | 'noSuchDay'
  | 'noSuchTime'
  | 'several'
  | 'unreadable';

export type ParsedDate =
  { ok: true; date: string; time: string | null } | { ok: false; reason: DateRefusal };

type DateParts = { year: number; month: number; day: number; rest: string };

const YEARS = { min: 1900, max: 2099 };
const MAX_CHARS = 100;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAY =
  /\([월화수목금토일]\)|[월화수목금토일]요일| [화수목금토](?= |$)|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?/g;
const YEAR_FIRST = [
  /^(\d{4}) ?[-./년 ] ?(\d{1,2}) ?[-./월 ] ?(\d{1,2})(?![\d:])(?: ?[.일])?(.*)$/,
  /^(\d{4})-?(\d{2})-?(\d{2})(\d{4}|\D.*|)$/,
];
const MONTH_NAMED =
  /^(?:(\d{1,2})(?:st|nd|rd|th)?[ -]([a-z]{3})[a-z]*\.?|([a-z]{3})[a-z]*\.? (\d{1,2})(?:st|nd|rd|th)?)[ -](\d{4})(?!\d)(.*)$/;
const TIME =
  /^(am|pm|오전|오후)? ?(\d{1,2}?)(?:[:.]?(\d{2})(?::\d{2})?| ?시(?: ?(\d{1,2}) ?분?| ?(반))?)? ?(am|pm)?$/;

/** Reads a time of day as `HH:mm`, or null when there is no such time or it is unclear. */
export function parseTimeText(text: string): string | null {
  const match = TIME.exec(foldText(text).replace(/([ap])\.m\.?/, '$1m'));
  if (!match) return null;
  const [, before, hours, minutes, koreanMinutes, halfPast, after] = match;
  const half = before ?? after;
  const afternoon = half === 'pm' || half === '오후';
  const minute = halfPast ? 30 : Number(minutes ?? koreanMinutes ?? 0);
  let hour = Number(hours);
  if (hour > (half && !afternoon ? 12 : 23) || minute > 59) return null;
  // Nobody bids at night, so a bare 2:00 is more likely 14:00.
  if (!half && /^[1-6]$/.test(hours ?? '')) return null;
  if (half) hour = (hour % 12) + (afternoon ? 12 : 0);
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

function splitDate(text: string): DateParts | null {
  for (const pattern of YEAR_FIRST) {
    const [, year, month, day, rest] = pattern.exec(text) ?? [];
    if (rest !== undefined)
      return { year: Number(year), month: Number(month) - 1, day: Number(day), rest };
  }
  const [, dayFirst, nameSecond, nameFirst, daySecond, year, rest = ''] =
    MONTH_NAMED.exec(text) ?? [];
  const month = MONTHS.indexOf(nameFirst ?? nameSecond ?? '');
  return month < 0 ? null : { year: Number(year), month, day: Number(dayFirst ?? daySecond), rest };
}

function whyNoDate(text: string): DateRefusal {
  if (/^\d{1,2} ?[-./년] ?\d{1,2} ?[-./월] ?\d/.test(text)) return 'yearFirst';
  return /^\d{1,4}(?: ?[-./년월]? ?\d{1,3})? ?[-./년월일]?$/.test(text)
    ? 'incomplete'
    : 'unreadable';
}

/** Reads a date, with its time if it has one, as notices print it and people type it. */
export function parseDateText(text: string): ParsedDate {
  const refuse = (reason: DateRefusal): ParsedDate => ({ ok: false, reason });
  const folded = foldText(text);
  if (!folded) return refuse('empty');
  if (folded.length > MAX_CHARS) return refuse('unreadable');
  const bare = foldText(
    folded
      .replace(WEEKDAY, ' ')
      .replace(/[(),[\]]/g, ' ')
      .replace(/[‐-—−]/g, '-'),
  );
  const parts = splitDate(bare);
  if (!parts) return refuse(whyNoDate(bare));
  if (/[~∼]|\d{4} ?[-./년]/.test(parts.rest)) return refuse('several');
  if (parts.year < YEARS.min || parts.year > YEARS.max) return refuse('yearRange');
  const date = moment.utc([parts.year, parts.month, parts.day]);
  if (!date.isValid()) return refuse('noSuchDay');
  const timeText = parts.rest.trim().replace(/^(?:a?t|월)|제 ?\d+ ?호$/g, '');
  const time = timeText ? parseTimeText(timeText) : null;
  if (timeText && !time)
    return refuse(/^(?:[\d:. 시분]|오[전후]|[ap]m)+$/.test(timeText) ? 'noSuchTime' : 'unreadable');
  return { ok: true, date: date.format('YYYY-MM-DD'), time };
}

import { parseDateText, parseTimeText } from '../src/utils/dateText';
import { cases } from './cases/date-text.json';

test.each(cases)('"$text" is $date at $time', ({ text, date, time }) => {
  expect(parseDateText(text)).toEqual(
    date === null ? { ok: false, reason: expect.any(String) } : { ok: true, date, time },
  );
});

test.each([
  ['15 Jan 2027', null],
  ['2027년1월15일 제12345호', null],
  ['2027.1.15 월 10:00', '10:00'],
  ['Friday, January 15th, 2027 at 2:30 p.m.', '14:30'],
  ['2027-01-15T10:00:00', '10:00'],
  ['２０２７．０１．１５', null],
  ['2027년 1월 15일 금요일 오전 10시 30분', '10:30'],
  ['2027. 1. 15.(금) 10:00'.normalize('NFD'), '10:00'],
])('%j is 15 January at %s', (text, time) => {
  expect(parseDateText(text)).toEqual({ ok: true, date: '2027-01-15', time });
});

test.each([
  ['01/02/2027', 'yearFirst'],
  ['0027-01-15', 'yearRange'],
  ['2027-01', 'incomplete'],
  ['2027115', 'incomplete'],
  ['2027년 1월 15일 2시', 'noSuchTime'],
  ['2027.01.15 10:00 경매법정', 'unreadable'],
  ['2027-02-29', 'noSuchDay'],
  ['2027-01-15 24:00', 'noSuchTime'],
  ['2027-01-18 ~ 2027-01-20', 'several'],
  ['next week', 'unreadable'],
])('%j is refused as %s', (text, reason) => {
  expect(parseDateText(text)).toEqual({ ok: false, reason });
});

test.each([
  ['10', '10:00'],
  ['930', '09:30'],
  ['12 AM', '00:00'],
  ['오후 12시 반', '12:30'],
  ['13:0', null],
  ['10:60', null],
  ['13 am', null],
])('the time %j is %s', (text, time) => {
  expect(parseTimeText(text)).toBe(time);
});

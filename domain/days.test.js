import { expect, it } from 'vitest';
import { addDays, displayLocalTime, isDay, isLocalTime, isTimeZone, todayIn } from './days.js';

it.each([
  ['America/Costa_Rica', '2027-03-16T05:59:59Z', '2027-03-15'],
  ['America/Costa_Rica', '2027-03-16T06:00:00Z', '2027-03-16'],
  ['Asia/Singapore', '2027-03-15T15:59:59Z', '2027-03-15'],
  ['Asia/Singapore', '2027-03-15T16:00:00Z', '2027-03-16'],
])('in %s at %s it is %s', (timeZone, instant, day) => {
  expect(todayIn(timeZone, new Date(instant))).toBe(day);
});

it('counts days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('knows only days, times and zones that exist', () => {
  expect(['2027-02-28', '2027-02-29', '2027-13-01', '27-01-01'].map(isDay)).toEqual([true, false, false, false]);
  expect(['2027-03-10T06:00', '2027-03-10T24:00', '2027-03-10T06:00Z'].map(isLocalTime)).toEqual([true, false, false]);
  expect(['Europe/Oslo', 'Europe/Atlantis'].map(isTimeZone)).toEqual([true, false]);
});

it('shows a port’s time as typed', () => {
  expect(displayLocalTime('2027-03-28T02:30')).toBe('28 Mar 2027, 02:30');
});

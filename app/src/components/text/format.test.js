import { afterEach, expect, test, vi } from 'vitest';
import { UNITS } from '#domain/units.js';
import '../../locales';
import {
  ageText,
  amountText,
  dayRangeText,
  dayText,
  moneyText,
  quantityText,
  shortDayText,
  timeText,
  unitText,
} from './format';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('money has its currency’s decimals, and a finer price is never rounded', () => {
  expect(moneyText('1480', 'USD')).toBe('USD 1,480.00');
  expect(moneyText('1001', 'JPY')).toBe('JPY 1,001');
  expect(moneyText(3704n, 'KWD')).toBe('KWD 3.704');
  expect(amountText('0.00285', 'USD')).toBe('0.00285');
  expect(amountText('999999999999.99', 'USD')).toBe('999,999,999,999.99');
});

test('a unit follows its quantity, and an unknown one reads as typed', () => {
  expect(quantityText('1', 'box')).toBe('1 box');
  expect(quantityText('1250', 'box')).toBe('1,250 boxes');
  expect(quantityText(1500n, 'kg')).toBe('1.5 kg');
  expect(quantityText('2', 'shackle length')).toBe('2 shackle length');
  for (const unit of UNITS) expect(unitText(unit, 2)).not.toContain('unit.');
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('days and a port’s times do not shift in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  vi.setSystemTime('2027-06-01T12:00Z');
  expect(dayText('2027-03-10')).toBe('10 Mar 2027');
  expect(shortDayText('2027-03-10T00:30')).toBe('10 Mar');
  expect(timeText('2028-03-10T23:30')).toBe('10 Mar 2028, 23:30');
});

test('an instant is shown in the device’s time zone', () => {
  vi.stubEnv('TZ', 'Asia/Singapore');
  vi.setSystemTime('2027-03-10T22:00Z');
  expect(timeText('2027-03-10T20:00:00.000Z')).toBe('11 Mar, 04:00');
  expect(ageText('2027-03-10T20:00:00.000Z')).toBe('2 hours ago');
  expect(ageText(Date.now())).toBe('just now');
});

test.each([
  ['2027-03-02', '2027-03-02', '2 Mar 2027'],
  ['2027-03-02', '2027-03-27', '2–27 Mar 2027'],
  ['2027-03-28', '2027-04-02', '28 Mar – 2 Apr 2027'],
  ['2027-12-28', '2028-01-02', '28 Dec 2027 – 2 Jan 2028'],
])('%s to %s reads %s', (from, to, text) => expect(dayRangeText(from, to)).toBe(text));

import dayjs from 'dayjs';
import { t } from 'i18next';
import { currencyDecimals } from '#domain/currencies.js';
import { displayDay, displayLocalTime, isDay, isLocalTime } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { formatMoney, formatQuantity } from '#domain/money.js';
import { UNITS } from '#domain/units.js';

/** `8.4` with at least two decimals is `8.40`. It never rounds. */
export function padDecimals(decimal, minimum) {
  const [whole, fraction = ''] = String(decimal).split('.');
  return fraction || minimum ? `${whole}.${fraction.padEnd(minimum, '0')}` : whole;
}

/** `63,500` */
export const numberText = groupThousands;

/** `1,480.00`, from a decimal string or from minor units as a BigInt. */
export const amountText = (amount, currency) =>
  groupThousands(
    typeof amount === 'bigint' ? formatMoney(amount, currency) : padDecimals(amount, currencyDecimals(currency)),
  );

/** `USD 1,480.00` */
export const moneyText = (amount, currency) => `${currency} ${amountText(amount, currency)}`;

/** `pieces`. A unit that Hawser does not know reads as it was typed. */
export const unitText = (unit, quantity = 1) =>
  UNITS.includes(unit) ? t(`unit.${unit}`, { count: Number(quantity) }) : (unit ?? '');

/** `12 pieces`, from a decimal string or a scaled BigInt. */
export function quantityText(quantity, unit) {
  const decimal = typeof quantity === 'bigint' ? formatQuantity(quantity) : quantity;
  return `${groupThousands(decimal)} ${unitText(unit, decimal)}`.trim();
}

// A port's local time stays as typed; an instant is shown in the device's time zone.
const toLocalTime = (time) => (isLocalTime(time) ? time : dayjs(time).format('YYYY-MM-DDTHH:mm'));
const toDay = (value) => (isDay(value) ? value : toLocalTime(value).slice(0, 10));
const withoutThisYear = (text) => text.replace(` ${dayjs().year()}`, '');

/** The day that it is on this device. */
export const deviceToday = () => toDay(Date.now());

/** `10 Mar 2027`, from a day, a port's local time or an instant. */
export const dayText = (value) => displayDay(toDay(value));

/** `10 Mar`, with the year only when it is not this one. */
export const shortDayText = (value) => withoutThisYear(dayText(value));

/** `10 Mar, 06:00`, from a port's local time or an instant, with the year only when it is not this one. */
export const timeText = (time) => withoutThisYear(displayLocalTime(toLocalTime(time)));

/** `22–27 Mar 2027` or `28 Mar – 2 Apr 2027` */
export function dayRangeText(from, to) {
  const sharePrefix = (length) => from.slice(0, length) === to.slice(0, length);
  if (from === to) return displayDay(to);
  if (sharePrefix('YYYY-MM'.length)) return `${Number(from.slice(-2))}–${displayDay(to)}`;
  const start = sharePrefix('YYYY'.length) ? displayDay(from).replace(/ \d{4}$/, '') : displayDay(from);
  return `${start} – ${displayDay(to)}`;
}

/** `5 minutes ago` */
export function ageText(instant) {
  const unit = ['day', 'hour', 'minute'].find((name) => dayjs().diff(instant, name) > 0);
  return unit ? t(`age.${unit}`, { count: dayjs().diff(instant, unit) }) : t('age.now');
}

/** `Tanker · Malta`, leaving out what is missing. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** Puts one subject on each line, so that no figure wraps away from its unit. */
export const joinLines = (...lines) => lines.filter(Boolean).join('\n');

// A day is `YYYY-MM-DD` and a port's local time `YYYY-MM-DDTHH:mm`. Both stay strings, so no time zone can shift
// them, and they compare with < and >.
import dayjs from 'dayjs';

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;
const dayFormats = new Map();
const latestDays = new Map();

function dayFormat(timeZone) {
  const key = timeZone.toLowerCase();
  if (!dayFormats.has(key)) {
    dayFormats.set(
      key,
      new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
    );
  }
  return dayFormats.get(key);
}

export function isTimeZone(name) {
  try {
    return Boolean(dayFormat(name));
  } catch {
    return false;
  }
}

/** The day that it is in `timeZone` at `instant`. Formatting is slow, so each zone's latest minute is cached. */
export function todayIn(timeZone, instant = new Date()) {
  const format = dayFormat(timeZone);
  const minute = Math.floor(instant / MINUTE_MS);
  if (latestDays.get(format)?.minute !== minute) {
    const [month, day, year] = format.format(instant).match(/\d+/g);
    latestDays.set(format, { minute, day: `${year}-${month}-${day}` });
  }
  return latestDays.get(format).day;
}

export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The instant `count` days from now; a negative count looks back. */
export const daysFromNow = (count) => new Date(Date.now() + count * DAY_MS);

export const minutesFromNow = (count) => new Date(Date.now() + count * MINUTE_MS);

export const isDay = (text) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

export const dayOf = (localTime) => localTime.slice(0, 10);

export const isLocalTime = (text) => /^.{10}T([01]\d|2[0-3]):[0-5]\d$/.test(text) && isDay(dayOf(text));

/** `10 Mar 2027` */
export const displayDay = (day) => dayjs(`${day}T12:00`).format('D MMM YYYY');

/** `10 Mar 2027, 06:00` */
export const displayLocalTime = (localTime) => `${displayDay(dayOf(localTime))}, ${localTime.slice(11)}`;

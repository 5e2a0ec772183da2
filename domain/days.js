// A day is `YYYY-MM-DD` and a port's local time `YYYY-MM-DDTHH:mm`. Both stay strings, so no time zone can shift
// them, and they compare with < and >.
import dayjs from 'dayjs';

const DAY_MS = 86_400_000;
const dayFormats = new Map();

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

/** The day that it is in `timeZone` at `instant`. */
export function todayIn(timeZone, instant = new Date()) {
  const [month, day, year] = dayFormat(timeZone).format(instant).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The instant `count` days from now; a negative count looks back. */
export const daysFromNow = (count) => new Date(Date.now() + count * DAY_MS);

export const minutesFromNow = (count) => new Date(Date.now() + count * 60_000);

export const isDay = (text) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

export const dayOf = (localTime) => localTime.slice(0, 10);

export const isLocalTime = (text) => /^.{10}T([01]\d|2[0-3]):[0-5]\d$/.test(text) && isDay(dayOf(text));

/** `10 Mar 2027` */
export const displayDay = (day) => dayjs(`${day}T12:00`).format('D MMM YYYY');

/** `10 Mar 2027, 06:00` */
export const displayLocalTime = (localTime) => `${displayDay(dayOf(localTime))}, ${localTime.slice(11)}`;

import dayjs from 'dayjs';
import { addDays } from '#domain/days.js';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const OFFSETS = { last: -1, this: 0, next: 1, yesterday: -1, today: 0, tonight: 0, tomorrow: 1 };

const formatDay = (date) => date.format('YYYY-MM-DD');
const getCalendarRange = (date, unit) => ({ from: formatDay(date.startOf(unit)), to: formatDay(date.endOf(unit)) });

const PERIOD_FORMS = [
  {
    pattern: /\b(?:since yesterday|overnight|(?:since )?last night)\b/,
    getRange: (today) => ({ from: addDays(today, -1), to: today }),
  },
  {
    pattern: /\b(yesterday|today|tonight|tomorrow)\b/,
    getRange: (today, name) => getCalendarRange(dayjs(today).add(OFFSETS[name], 'day'), 'day'),
  },
  {
    pattern: new RegExp(
      `\\b(by|before|since|last|next|this|(?<=due |coming |arriving )on) (${WEEKDAY_NAMES.join('|')})\\b`,
    ),
    getRange(today, relation, name) {
      const coming = addDays(today, (WEEKDAY_NAMES.indexOf(name) - dayjs(today).day() + 7) % 7);
      const next = coming === today ? addDays(today, 7) : coming;
      const previous = addDays(coming, -7);
      const ranges = {
        by: [today, coming],
        before: [today, addDays(next, -1)],
        since: [previous, today],
        last: [previous, previous],
        next: [next, next],
      };
      const [from, to] = ranges[relation] ?? [coming, coming];
      return { from, to };
    },
  },
  {
    pattern: /\b(last|past|next) (\d{1,3}) (day|week|month)s\b/,
    getRange(today, direction, count, unit) {
      if (direction === 'next') return { from: today, to: formatDay(dayjs(today).add(count, unit)) };
      const start = dayjs(today).subtract(count, unit);
      return { from: formatDay(unit === 'month' ? start.add(1, unit).startOf(unit) : start), to: today };
    },
  },
  {
    pattern: /\b(last|this|next) week\b/,
    getRange(today, name) {
      const monday = addDays(today, 7 * OFFSETS[name] - ((dayjs(today).day() + 6) % 7));
      return { from: monday, to: addDays(monday, 6) };
    },
  },
  {
    pattern: /\b(last|this|next) (month|year)\b/,
    getRange: (today, name, unit) => getCalendarRange(dayjs(today).add(OFFSETS[name], unit), unit),
  },
  {
    pattern: /\b(last|this|next) quarter\b/,
    getRange(today, name) {
      const firstMonth = dayjs(today)
        .startOf('month')
        .add(3 * OFFSETS[name] - (dayjs(today).month() % 3), 'month');
      return { from: formatDay(firstMonth), to: formatDay(firstMonth.add(2, 'month').endOf('month')) };
    },
  },
  { pattern: /\b(?:year to date|ytd)\b/, getRange: (today) => getCalendarRange(dayjs(today), 'year') },
  {
    pattern: new RegExp(`\\b(?:in|for|during) (${MONTH_NAMES.join('|')})(?: (20\\d\\d))?\\b`),
    getRange(today, name, year) {
      const month = dayjs(`${year ?? today.slice(0, 4)}-01-01`).month(MONTH_NAMES.indexOf(name));
      const nearestYearOffset = year ? 0 : Math.round(dayjs(today).diff(month, 'month') / 12);
      return getCalendarRange(month.add(nearestYearOffset, 'year'), 'month');
    },
  },
  {
    pattern: /\b(?:in|during) (20\d\d)\b/,
    getRange: (_today, year) => getCalendarRange(dayjs(`${year}-01-01`), 'year'),
  },
];

/** For "more than last month": the `phrase`, and the `current` and `previous` periods. Otherwise null. */
export function findPeriodComparison(text, today) {
  const match =
    /\b(?:this \w+ )?(?:(?:more|less|higher|lower) )?(?:this \w+ )?(?:than|vs|versus|against|compared (?:to|with)) last (week|month|quarter|year)\b/.exec(
      text,
    );
  return (
    match && {
      phrase: match[0],
      current: findPeriod(`this ${match[1]}`, today),
      previous: findPeriod(`last ${match[1]}`, today),
    }
  );
}

/** The first period in normalised `text` as `{phrase, from, to}`, with both days inclusive, or null. */
export function findPeriod(text, today) {
  for (const { pattern, getRange } of PERIOD_FORMS) {
    const match = pattern.exec(text);
    if (match) return { phrase: match[0], ...getRange(today, ...match.slice(1)) };
  }
  return null;
}

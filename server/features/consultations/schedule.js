import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { Op } from 'sequelize';
import { BOOKED } from '#domain/consultations.js';
import { addDays, minutesFromNow, todayIn } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { findOperator } from '#features/operator/queries.js';
import { User } from '#models/accounts.js';
import { Consultation } from '#models/consultations.js';
import { findRows } from '#platform/database/plainRows.js';
import { ROW_LOCK } from '#platform/database/transaction.js';

dayjs.extend(utc).extend(timezone);

/** Every change of a booking holds the operator's row, so that no two can both find the same time free. */
export const lockSchedule = () => findOperator({ lock: ROW_LOCK });

function slotsOn(day, { timeZone, consultationDays, consultationsFrom, consultationsUntil, consultationMinutes }) {
  if (!consultationDays.includes(new Date(day).getUTCDay())) return [];
  const [opens, closes] = [consultationsFrom, consultationsUntil].map((time) =>
    dayjs.tz(`${day}T${time}`, timeZone).valueOf(),
  );
  const length = consultationMinutes * 60_000;
  return Array.from({ length: Math.floor((closes - opens) / length) }, (_, index) => ({
    slot: new Date(opens + index * length),
    endsAt: new Date(opens + (index + 1) * length),
  }));
}

/** The times that a user can book, as `{slot, endsAt}`: inside the hours, with a staff member and the user both free. */
export async function findFreeSlots({ userId }, operator) {
  const earliest = minutesFromNow(LIMITS.consultationNoticeHours * 60);
  const today = todayIn(operator.timeZone);
  const staffCount = await User.count({ where: { staff: true } });
  const bookings = await findRows(Consultation, {
    where: { status: BOOKED, endsAt: { [Op.gt]: earliest } },
    attributes: ['userId', 'slot', 'endsAt'],
  });

  function isFree({ slot, endsAt }) {
    const [from, until] = [slot.getTime(), endsAt.getTime()];
    const others = bookings.filter((booking) => booking.slot.getTime() < until && booking.endsAt.getTime() > from);
    return slot >= earliest && others.length < staffCount && others.every((booking) => booking.userId !== userId);
  }

  const days = Array.from({ length: LIMITS.consultationDaysAhead + 1 }, (_, index) => addDays(today, index));
  return days.flatMap((day) => slotsOn(day, operator)).filter(isFree);
}

/** Every staff member, and whether they hold another consultation at the time of this one. */
export async function findHosts({ id, slot, endsAt }) {
  const where = { id: { [Op.ne]: id }, status: 'confirmed', slot: { [Op.lt]: endsAt }, endsAt: { [Op.gt]: slot } };
  const busyIds = (await Consultation.findAll({ where, attributes: ['hostId'] })).map(({ hostId }) => hostId);
  const members = await User.findAll({
    where: { staff: true },
    attributes: ['id', 'name'],
    order: ['name'],
    raw: true,
  });
  return members.map((member) => ({ ...member, isBusy: busyIds.includes(member.id) }));
}

import { Op } from 'sequelize';
import { todayIn } from '#domain/days.js';
import { PortCall } from '#models/fleet.js';
import { findRowPage } from '#platform/http/paging.js';
import { findVessel } from './policy.js';
import { presentPortCall } from './presenter.js';

/** A call is coming until the end of the day on which the ship sails. */
export async function listPortCalls(actor, vesselId, { when, ...page }) {
  await findVessel(actor, vesselId);
  const isPast = when === 'past';
  const options = {
    where: { vesselId, etd: { [isPast ? Op.lt : Op.gte]: todayIn(actor.timeZone) } },
    order: [['eta', isPast ? 'DESC' : 'ASC'], 'id'],
  };
  return findRowPage(PortCall, page, options, (calls) => calls.map(presentPortCall));
}

import { Op } from 'sequelize';
import { isRightSize, misfits } from '#domain/charter.js';
import { todayIn } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { Fixture, OPEN_LISTING } from '#models/charter.js';

/** A condition on requests: open, with a laycan that has not passed. */
export const stillOpen = ({ timeZone }) => ({ status: 'open', laycanTo: { [Op.gte]: todayIn(timeZone) } });

const buildDwtRange = (minDwt, maxDwt) => ({ [Op.gte]: minDwt ?? 0, ...(maxDwt && { [Op.lte]: maxDwt }) });

/** A condition on vessels: idle, and of the size and type that are given. */
export const idleVessels = ({ minDwt, maxDwt, vesselType }) => ({
  status: 'idle',
  deletedAt: null,
  dwt: buildDwtRange(minDwt, maxDwt),
  ...(vesselType && { type: vesselType }),
});

/** A condition on listings: open, with an idle vessel of the size and type that are given. */
export const buildMarketFilter = ({ minDwt, maxDwt, vesselType }) => ({
  ...OPEN_LISTING,
  isVesselIdle: true,
  dwt: buildDwtRange(minDwt, maxDwt),
  ...(vesselType && { vesselType }),
});

/** Reads the fixtures of `vessels` once, and gives a function from each to the reasons why it does not fit. */
export async function readMisfits(vessels, request) {
  const fixtures = await Fixture.findAll({
    where: {
      vesselId: vessels.map(({ id }) => id),
      status: { [Op.ne]: 'cancelled' },
      laycanTo: { [Op.gte]: request.laycanFrom },
    },
    attributes: ['vesselId', 'laycanFrom', 'laycanTo'],
    raw: true,
  });
  return (vessel) =>
    misfits(
      vessel,
      request,
      fixtures.filter(({ vesselId }) => vesselId === vessel.id),
    );
}

export function sizeObstacle(vessel, request) {
  if (isRightSize(vessel, request)) return null;
  const [dwt, min, max] = [vessel.dwt, request.minDwt, request.maxDwt].map(groupThousands);
  return `${vessel.name} is ${dwt} DWT, and the request is for ${min} to ${max} DWT.`;
}

/** Why a vessel cannot be fixed. A charterer reads this, so it tells nothing of the other fixture. */
export const fixObstacle = (vessel, request, reasons) =>
  reasons.includes('already_fixed')
    ? `${vessel.name} is already fixed on a laycan that overlaps this one.`
    : sizeObstacle(vessel, request);

import { Vessel } from '#models/fleet.js';
import { conflict } from '#platform/errors.js';

/** Within a company only: an owner and its manager may both register a ship. */
export async function assertImoIsFree(companyId, imo) {
  const holder = await Vessel.findOne({ where: { companyId, imo, deletedAt: null } });
  if (!holder) return;
  const message = `${holder.name} in your fleet already has this IMO number.`;
  throw conflict(message, { fields: { imo: message } });
}

import { PortCall, Vessel } from '#models/fleet.js';
import { findInstance } from '#platform/database/plainRows.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { notFound } from '#platform/errors.js';

/** A condition on vessels: the company's fleet, or for crew their own vessel. */
export const visibleVessels = ({ companyId, isCrew, vesselId }) => ({
  companyId,
  deletedAt: null,
  ...(isCrew && { id: vesselId }),
});

export async function findVessel(actor, id, options) {
  const vessel = await findInstance(Vessel, { where: [{ id }, visibleVessels(actor)], ...options });
  if (!vessel) throw notFound('vessel');
  return vessel;
}

/** Every change to a vessel's calls holds the vessel's lock. Gives `{vessel, call}`. */
export async function lockPortCall(actor, id) {
  const vesselId = (await PortCall.findByPk(id))?.vesselId;
  const vessel =
    vesselId && (await Vessel.findOne({ where: [{ id: vesselId }, visibleVessels(actor)], lock: ROW_LOCK }));
  const call = vessel && (await PortCall.findByPk(id));
  if (!call) throw notFound('port call');
  return { vessel, call };
}

export const vesselAudience = ({ id, companyId }) => ({ companyIds: [companyId], crewOf: id });

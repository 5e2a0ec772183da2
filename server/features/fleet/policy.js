import { Op } from 'sequelize';
import { Vessel } from '#models/fleet.js';
import { notFound } from '#platform/errors.js';

/** A condition on vessels: the company's fleet, or for crew their own vessel. */
export const visibleVessels = ({ companyId, isCrew, vesselId }) => ({
  companyId,
  deletedAt: null,
  ...(isCrew && { id: vesselId }),
});

export async function findVessel(actor, id, options) {
  const vessel = await Vessel.findOne({ where: { [Op.and]: [{ id }, visibleVessels(actor)] }, ...options });
  if (!vessel) throw notFound('vessel');
  return vessel;
}

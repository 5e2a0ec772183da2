import { col, fn } from 'sequelize';
import { Vessel } from '#models/fleet.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findPage } from '#platform/http/paging.js';
import { findVessel, visibleVessels } from './policy.js';
import { presentVessel } from './presenter.js';

export function listVessels(actor, { q, status, ...page }) {
  const where = { ...visibleVessels(actor), ...containsWords(['name', 'imo'], q), ...(status && { status }) };
  const order = [fn('lower', col('name')), 'id'];
  return findPage(Vessel, page, { where, order }, (vessels) => vessels.map((vessel) => presentVessel(vessel, actor)));
}

export const readVessel = async (actor, id) => presentVessel(await findVessel(actor, id), actor);

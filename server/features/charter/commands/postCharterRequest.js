import { Op } from 'sequelize';
import { laycanHasPassed } from '#domain/charter.js';
import { normalisePort } from '#domain/ports.js';
import { tradingAs } from '#features/accounts/queries.js';
import { Company } from '#models/accounts.js';
import { CharterRequest } from '#models/charter.js';
import { Vessel } from '#models/fleet.js';
import { nextReference } from '#platform/database/counters.js';
import { findRows } from '#platform/database/plainRows.js';
import { invalidField } from '#platform/errors.js';
import { idleVessels } from '../availability.js';
import { offerCommands } from '../market.js';

async function findOwnerIdsToNotify(request) {
  const vessels = await findRows(Vessel, {
    where: { ...idleVessels(request), companyId: { [Op.ne]: request.chartererId } },
    attributes: ['companyId'],
    group: ['companyId'],
  });
  const where = { ...tradingAs('owner'), id: vessels.map(({ companyId }) => companyId) };
  const owners = await findRows(Company, { where, attributes: ['id'] });
  return owners.map(({ id }) => id);
}

export async function postCharterRequest({ companyId, timeZone }, fields) {
  if (laycanHasPassed({ ...fields, timeZone })) throw invalidField('laycanTo', 'This laycan has already passed.');
  const request = await CharterRequest.create({
    ...fields,
    reference: await nextReference('CHR', companyId),
    chartererId: companyId,
    timeZone,
    loadPort: normalisePort(fields.loadPort),
    dischargePort: normalisePort(fields.dischargePort),
  });
  await offerCommands.tell(await findOwnerIdsToNotify(request), request, 'A new cargo fits your idle vessel');
  await offerCommands.refresh(companyId, request);
  return request;
}

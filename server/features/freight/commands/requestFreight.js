import { Op } from 'sequelize';
import { parseQuantity } from '#domain/money.js';
import { normalisePort, portName } from '#domain/ports.js';
import { tradingAs } from '#features/accounts/queries.js';
import { Company } from '#models/accounts.js';
import { FreightRequest } from '#models/freight.js';
import { nextReference } from '#platform/database/counters.js';
import { quoteCommands } from '../market.js';

export async function requestFreight({ companyId, companyName, timeZone }, fields) {
  // Away from the sea a place is a town or an airport, whose name may happen to spell a port's code.
  const place = (typed) => (fields.mode === 'ocean' ? normalisePort(typed) : typed);
  const [origin, destination] = [place(fields.origin), place(fields.destination)];
  const request = await FreightRequest.create({
    ...fields,
    reference: await nextReference('FRQ', companyId),
    shipperId: companyId,
    timeZone,
    origin,
    destination,
    originName: portName(origin),
    destinationName: portName(destination),
    weightKg: parseQuantity(fields.weightKg),
    volumeM3: parseQuantity(fields.volumeM3),
    dangerousGoodsDetails: fields.dangerousGoods ? fields.dangerousGoodsDetails : null,
  });
  const forwarders = await Company.findAll({
    where: { ...tradingAs('forwarder'), quotesFreight: true, id: { [Op.ne]: companyId } },
    attributes: ['id'],
  });
  await quoteCommands.tell(
    forwarders.map(({ id }) => id),
    request,
    `New ${request.mode} freight request from ${companyName}`,
  );
  await quoteCommands.refresh(companyId, request);
  return request;
}

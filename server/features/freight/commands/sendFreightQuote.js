import { FREIGHT_SERVICES, freightRequestTable } from '#domain/freight.js';
import { parseMoney } from '#domain/money.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, forbidden } from '#platform/errors.js';
import { quoteCommands } from '../market.js';
import { assertQuotesFreight, findFreightRequest } from '../policy.js';

export async function sendFreightQuote(actor, requestId, fields) {
  await assertQuotesFreight(actor);
  const request = await findFreightRequest(actor, requestId, { lock: ROW_LOCK });
  if (request.shipperId === actor.companyId) throw forbidden('A company cannot quote on its own request.');
  assertAllowed(freightRequestTable, 'quote', 'forwarder', request);
  const quote = await quoteCommands.send(actor, request, {
    ...fields,
    price: parseMoney(fields.price, fields.currency),
    includes: FREIGHT_SERVICES.filter((service) => fields.includes.includes(service)),
  });
  return { quote, request };
}

import { quoteLife, quoteStanding } from '#domain/quotes.js';
import { notify } from '#features/notifications/notify.js';
import { rfqSide } from '#features/rfqs/policy.js';
import { Quote } from '#models/quotes.js';
import { assertAllowed } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { lockRfqOfQuote } from '../policy.js';
import { settleRequest } from './settleRequest.js';

export async function withdrawQuote(actor, id) {
  const rfq = await lockRfqOfQuote(actor, id);
  const quote = await Quote.findByPk(id);
  assertAllowed(quoteLife, 'withdraw', rfqSide(actor, rfq), quoteStanding(quote, rfq.timeZone));

  await quote.update({ withdrawnAt: new Date() });
  await settleRequest(rfq);
  await announceChange({ companyIds: [actor.companyId] }, 'rfq', rfq.id);
  await notify(
    { companyIds: [rfq.buyerCompanyId] },
    {
      kind: 'quotes',
      title: 'A quote was withdrawn',
      body: `${actor.companyName} has withdrawn its quote for ${rfq.reference}.`,
      linkedType: 'rfq',
      linkedId: rfq.id,
    },
  );
  return quote;
}

import { FreightRequest } from '#models/freight.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { quoteCommands, quoteQueries } from '../market.js';

export async function withdrawFreightQuote(actor, id) {
  const quote = await quoteQueries.findBid(actor, id);
  const request = await FreightRequest.findByPk(quote.requestId, { lock: ROW_LOCK });
  await quoteCommands.withdraw(actor, request, quote);
  return { quote, request };
}

import { freightRequestTable } from '#domain/freight.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed } from '#platform/errors.js';
import { quoteCommands } from '../market.js';
import { findFreightRequest, requestSide } from '../policy.js';

export async function cancelFreightRequest(actor, id) {
  const request = await findFreightRequest(actor, id, { lock: ROW_LOCK });
  assertAllowed(freightRequestTable, 'cancel', requestSide(actor, request), request);
  await quoteCommands.cancelRequest(request);
}

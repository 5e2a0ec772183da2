import { charterRequestTable } from '#domain/charter.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed } from '#platform/errors.js';
import { offerCommands } from '../market.js';
import { findOwnCharterRequest } from '../policy.js';

export async function cancelCharterRequest(actor, id) {
  const request = await findOwnCharterRequest(actor, id, { lock: ROW_LOCK });
  assertAllowed(charterRequestTable, 'cancel', 'charterer', request);
  await offerCommands.cancelRequest(request);
}

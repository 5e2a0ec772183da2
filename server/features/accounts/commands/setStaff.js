import { inTransaction } from '#platform/database/transaction.js';
import { recheckSockets } from '#platform/realtime/publish.js';
import { findUserForOperator } from '../queries.js';

/** Only the operator's command calls this: no request can make anyone staff. */
export const setStaff = (email, staff) =>
  inTransaction(async () => {
    const user = await findUserForOperator(email);
    await user.update({ staff });
    await recheckSockets([user.id]);
    return user;
  });

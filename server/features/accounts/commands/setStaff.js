import { User } from '#models/accounts.js';
import { inTransaction } from '#platform/database/transaction.js';
import { OperatorError } from '#platform/OperatorError.js';
import { recheckSockets } from '#platform/realtime/publish.js';

/** Only the operator's command calls this: no request can make anyone staff. */
export const setStaff = (email, staff) =>
  inTransaction(async () => {
    const user = await User.findOne({ where: { email: email.trim().toLowerCase() }, include: 'company' });
    if (!user) throw new OperatorError(`No account has the address ${email}. Sign up in the app first.`);
    await user.update({ staff });
    await recheckSockets([user.id]);
    return user;
  });

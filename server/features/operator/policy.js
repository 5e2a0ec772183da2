import { User } from '#models/accounts.js';
import { forbidden } from '#platform/errors.js';

/**
 * Refuses a staff decision by the user `userId` or by a user of one of `companyIds`. If all staff are such users, the
 * decision is allowed, because the record would otherwise wait forever. `decision` completes the refusal's message.
 */
export async function assertImpartial(actor, { companyIds, userId }, decision) {
  const isParty = ({ id, companyId }) => id === userId || (Boolean(companyId) && companyIds.includes(companyId));
  if (!isParty({ id: actor.userId, companyId: actor.companyId })) return;

  const staff = await User.findAll({ where: { staff: true }, attributes: ['id', 'companyId'], raw: true });
  if (staff.every(isParty)) return;
  throw forbidden(`This concerns you or your own company, so another staff member must ${decision}.`);
}

import { User } from '#models/accounts.js';
import { conflict } from '#platform/errors.js';
import { recheckSockets } from '#platform/realtime/publish.js';

export async function joinCompany(userId, { companyId, companyRole, vesselId = null }) {
  const [joined] = await User.update({ companyId, companyRole, vesselId }, { where: { id: userId, companyId: null } });
  if (!joined) throw conflict('You already belong to a company.');
  await recheckSockets([userId]);
}

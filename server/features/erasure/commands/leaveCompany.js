import { dropCompanyContacts } from '#features/accounts/commands/emptyCompany.js';
import { lockOwnAccount } from '#features/accounts/commands/proveIdentity.js';
import { takeOutOfCompany } from '#features/colleagues/commands/removeColleague.js';
import { assertAnAdminRemains, countOthers, lockCompany } from '#features/colleagues/policy.js';
import { readPersonalDetails } from '../queries.js';
import { closeCompany } from './closeCompany.js';

export async function leaveCompany(actor) {
  const company = await lockCompany(actor.companyId);
  const user = await lockOwnAccount(actor);
  if (await countOthers(user)) {
    await assertAnAdminRemains(user);
    await dropCompanyContacts(company, await readPersonalDetails(user));
  } else {
    await closeCompany(actor, company);
  }
  await takeOutOfCompany(user);
  return user;
}

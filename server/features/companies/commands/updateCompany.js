import { changeCompany } from '#features/accounts/commands/changeCompany.js';
import { endOpenQuotes } from '#features/quotes/commands/endOpenQuotes.js';
import { assertNoRecords } from '#platform/assertNoRecords.js';
import { companyAdmin } from '#platform/http/policies.js';
import { listOpenBusiness } from '../openBusiness.js';

const ROLE_NAMES = { owner: 'ship owner', supplier: 'supplier', forwarder: 'forwarder', charterer: 'charterer' };

async function assertRoleIsUnused(companyId, role) {
  const records = (await listOpenBusiness(companyId, role)).map((reference) => ({ reference }));
  assertNoRecords(
    records,
    (references) =>
      `You still have open business as a ${ROLE_NAMES[role]}: ${references}. End it before you drop this role.`,
  );
}

/** Applies `changes` to the actor's company. A role with open business cannot be dropped. */
export async function updateCompany(actor, changes) {
  const { roles = actor.roles } = changes;
  const droppedRoles = actor.roles.filter((role) => !roles.includes(role));
  if (droppedRoles.length > 0) companyAdmin.enforce(actor);
  for (const role of droppedRoles) {
    await assertRoleIsUnused(actor.companyId, role);
    // A rejected quote is live again if the winning order is cancelled, so it must not outlast the role.
    if (role === 'supplier') await endOpenQuotes(actor.companyId);
  }
  await changeCompany(actor, changes);
}

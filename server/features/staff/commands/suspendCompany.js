import { setSuspended } from '#features/accounts/commands/setSuspended.js';
import { endListings } from '#features/charter/commands/listings.js';
import { offerCommands } from '#features/charter/market.js';
import { quoteCommands } from '#features/freight/market.js';
import { notify } from '#features/notifications/notify.js';
import { assertImpartial } from '#features/operator/policy.js';
import { logStaffAction } from '#features/operator/staffLog.js';
import { endOpenQuotes } from '#features/quotes/commands/endOpenQuotes.js';

const tellCompany = (companyId, title, body) =>
  notify({ companyIds: [companyId] }, { kind: 'account', title, body, linkedType: 'support', linkedId: companyId });

export async function suspendCompany(actor, companyId, { reason }) {
  // Nobody should strike a deal with a company that can no longer carry it out.
  await endOpenQuotes(companyId);
  for (const bids of [quoteCommands, offerCommands]) await bids.withdrawAll({ bidderId: companyId });
  await endListings({ ownerId: companyId }, 'withdrawn');
  await setSuspended(companyId, true);
  await tellCompany(companyId, 'Your company is suspended', reason);
  await logStaffAction(actor, 'staff.suspended', { companyId, note: reason });
}

export async function reinstateCompany(actor, companyId) {
  await assertImpartial(actor, { companyIds: [companyId] }, 'lift the suspension');
  await setSuspended(companyId, false);
  await tellCompany(
    companyId,
    'Your company can trade again',
    'The suspension is lifted. You can quote, offer and list vessels again.',
  );
  await logStaffAction(actor, 'staff.reinstated', { companyId });
}

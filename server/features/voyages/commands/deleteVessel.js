import { OPEN_ORDER_STATUSES } from '#domain/orders.js';
import { openFixturesOf, takeVesselOffMarket } from '#features/charter/commands/endOpenCharters.js';
import { takeOutOfCompany } from '#features/colleagues/commands/removeColleague.js';
import { forgetInvitations } from '#features/colleagues/commands/withdrawInvitation.js';
import { lockCompany } from '#features/colleagues/policy.js';
import { retireVessel } from '#features/fleet/commands/retireVessel.js';
import { findVessel } from '#features/fleet/policy.js';
import { notify } from '#features/notifications/notify.js';
import { User } from '#models/accounts.js';
import { Order } from '#models/orders.js';
import { assertNoRecords } from '#platform/assertNoRecords.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { forbidden } from '#platform/errors.js';
import { endRequests, lockOpenRequests } from './openRequests.js';

async function assertNothingIsOpen({ id: vesselId, name }) {
  const orders = await Order.findAll({
    where: { vesselId, status: OPEN_ORDER_STATUSES },
    attributes: ['reference'],
    order: ['reference'],
    raw: true,
  });
  assertNoRecords(
    [...(await openFixturesOf(vesselId)), ...orders],
    (references) => `${name} cannot be deleted while it has open orders or charters: ${references}.`,
  );
}

/** A crew account is for one vessel, so it leaves the company with it. The account itself stays. */
async function signOffCrew(actor, { id: vesselId, name }) {
  await lockCompany(actor.companyId);
  const crew = await User.findAll({ where: { companyId: actor.companyId, vesselId } });
  if (crew.length > 0 && actor.companyRole !== 'admin') {
    throw forbidden(`${name} has crew accounts, so only an admin of your company can delete it.`);
  }
  await forgetInvitations({ vesselId });
  for (const user of crew) await takeOutOfCompany(user);
  await notify(
    { userIds: crew.map(({ id }) => id) },
    {
      kind: 'account',
      title: `${name} has left the fleet`,
      body: `Ask ${actor.companyName} for an invitation to your next vessel.`,
    },
  );
}

export async function deleteVessel(actor, id) {
  const vessel = await findVessel(actor, id, { lock: ROW_LOCK });
  const requests = await lockOpenRequests({ vesselId: id });
  await assertNothingIsOpen(vessel);
  await endRequests(actor, requests, `${vessel.name} has left the fleet.`);
  await takeVesselOffMarket(id);
  await signOffCrew(actor, vessel);
  await retireVessel(vessel);
}

import { charterRequestTable } from '#domain/charter.js';
import { CharterInvitation, CharterListing } from '#models/charter.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, conflict } from '#platform/errors.js';
import { fitting } from '../listingQueries.js';
import { offerCommands } from '../market.js';
import { findOwnCharterRequest } from '../policy.js';

/** The owner is told once, however often it is invited. */
export async function inviteOffer(actor, requestId, listingId) {
  const request = await findOwnCharterRequest(actor, requestId, { lock: ROW_LOCK });
  assertAllowed(charterRequestTable, 'invite', 'charterer', request);
  const listing = await CharterListing.findOne(fitting(request, { id: listingId }));
  if (!listing) throw conflict('This vessel is no longer on the market, or does not fit the request.');
  const invitation = { requestId, vesselId: listing.vesselId, ownerId: listing.ownerId };
  if (await CharterInvitation.findOne({ where: invitation })) return;
  await CharterInvitation.create(invitation);
  await offerCommands.tell(
    [listing.ownerId],
    request,
    `${actor.companyName} invites you to offer ${listing.vessel.name}`,
  );
  await offerCommands.refresh(actor.companyId, request);
}

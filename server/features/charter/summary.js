import { Op } from 'sequelize';
import { CharterInvitation, CharterListing, Fixture, OPEN_LISTING } from '#models/charter.js';
import { countRows, findRows } from '#platform/database/plainRows.js';
import { stillOpen } from './availability.js';
import { describeRequest, fixtureParties, offerQueries } from './market.js';

async function unansweredInvitations(actor) {
  const invitations = await findRows(CharterInvitation, {
    where: {
      ownerId: actor.companyId,
      [Op.and]: offerQueries.bidOnBy(actor.companyId, 'charter_invitations."requestId"', false),
    },
    include: [{ association: 'request', where: stillOpen(actor) }],
    order: ['createdAt'],
  });
  const requests = new Map(invitations.map(({ request }) => [request.id, request]));
  return [...requests].map(([linkedId, request]) => ({
    type: 'charter_invitation',
    linkedType: 'charter_request',
    linkedId,
    subject: describeRequest(request),
  }));
}

/** For Home and the assistant: an office user's open counts, and what needs them today. */
export async function summariseCharter(actor) {
  const { companyId } = actor;
  const { open, received, sent, toCompare } = await offerQueries.summarise(actor, stillOpen(actor));
  return {
    counts: {
      requests: open,
      offersReceived: received,
      offersSent: sent,
      listings: await countRows(CharterListing, { where: { ownerId: companyId, ...OPEN_LISTING } }),
      fixtures: await countRows(Fixture, { where: { ...fixtureParties.involving(companyId), status: 'fixed' } }),
    },
    needs: [
      ...toCompare.map((need) => ({ type: 'charter_offers_to_compare', ...need })),
      ...(await unansweredInvitations(actor)),
    ],
  };
}

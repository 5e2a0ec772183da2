import { listQuery } from '#domain/schemas/fields.js';
import { referralInvitationSchema } from '#domain/schemas/referrals.js';
import { officeOrCrew, signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { inviteByMail } from './commands/inviteByMail.js';
import { listInvitees, presentInvitee, readReferral } from './queries.js';

export default [
  route('GET /referral', {
    summary: 'Read your personal referral code, its link and your latest 200 invitees',
    answer: '`{code, link, sendsMail, invitees}`',
    policy: signedIn,
    handle: ({ actor }) => readReferral(actor),
  }),
  route('GET /referral/invitees', {
    summary: 'List those whom you invited, newest first',
    answer: 'A list of `{id, inviteeEmail, companyName, status, at}`.',
    policy: signedIn,
    query: listQuery(),
    handle: ({ actor, query }) => listInvitees(actor, query),
  }),
  route('POST /referral/invitees', {
    summary: 'Send your referral link to another company by e-mail',
    answer: 'The invitee. With no mail server it is refused.',
    policy: officeOrCrew(),
    body: referralInvitationSchema,
    status: 201,
    handle: async ({ actor, body }) => presentInvitee(await inviteByMail(actor, body)),
  }),
];

import { invitationSchema, membershipSchema } from '#domain/schemas/colleagues.js';
import { listQuery } from '#domain/schemas/fields.js';
import { readCompany } from '#features/accounts/queries.js';
import { renewSession } from '#features/accounts/sessions.js';
import { anyone, companyAdmin, office, signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { acceptInvitation } from './commands/acceptInvitation.js';
import { changeColleague } from './commands/changeColleague.js';
import { invite } from './commands/invite.js';
import { removeColleague } from './commands/removeColleague.js';
import { withdrawInvitation } from './commands/withdrawInvitation.js';
import { findInvitationByCode } from './policy.js';
import { presentColleague, presentInvitation } from './presenter.js';
import { listColleagues, listInvitations, readInvitationLink } from './queries.js';

export default [
  route('GET /company/users', {
    summary: 'List your company’s users by name',
    answer: 'A list of `{id, name, email, phone, companyRole, vesselId, vesselName, actions}`.',
    policy: office(),
    query: listQuery(),
    handle: ({ actor, query }) => listColleagues(actor, query),
  }),
  route('PATCH /company/users/:id', {
    summary: 'Change a colleague’s role or vessel',
    answer: 'The colleague.',
    policy: companyAdmin,
    body: membershipSchema,
    handle: async ({ actor, params, body }) => presentColleague(await changeColleague(actor, params.id, body), actor),
  }),
  route('DELETE /company/users/:id', {
    summary: 'Remove a colleague from your company, and end their sessions',
    policy: companyAdmin,
    handle: ({ actor, params }) => removeColleague(actor, params.id),
  }),
  route('GET /company/invitations', {
    summary: 'List your company’s open invitations',
    answer: 'A list of invitations; those that you made have their `link`.',
    policy: companyAdmin,
    query: listQuery(),
    handle: ({ actor, query }) => listInvitations(actor, query),
  }),
  route('POST /company/invitations', {
    summary: 'Invite a colleague, by link or by e-mail',
    answer: '`{id, companyName, email, companyRole, vesselId, vesselName, expiresAt, link}`',
    policy: companyAdmin,
    body: invitationSchema,
    status: 201,
    handle: async ({ actor, body }) => presentInvitation(await invite(actor, body)),
    finish: async (invitation, { actor }) => ({ ...invitation, link: await readInvitationLink(actor, invitation.id) }),
  }),
  route('DELETE /company/invitations/:id', {
    summary: 'Withdraw an invitation',
    policy: companyAdmin,
    handle: ({ actor, params }) => withdrawInvitation(actor, params.id),
  }),
  route('GET /invitations/:code', {
    summary: 'Read an invitation by the code in its link',
    answer: 'The invitation, without its link.',
    policy: anyone,
    handle: async ({ params }) => presentInvitation(await findInvitationByCode(params.code)),
  }),
  route('POST /invitations/:code/accept', {
    summary: 'Join the company that invited you',
    answer: '`{token, company}`',
    policy: signedIn,
    handle: async ({ actor, params }) => readCompany(await acceptInvitation(actor, params.code)),
    finish: async (company, { actor }) => ({ token: await renewSession(actor), company }),
  }),
];

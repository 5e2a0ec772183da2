import { createColleague, createUser } from '#test/accounts.js';
import { createInvitation } from '#test/invitations.js';
import { row } from '../cast.js';

async function member({ owner }) {
  const { user } = await createColleague(owner, 'member');
  return { as: owner, params: { id: user.id }, secrets: [user.email] };
}

async function invitation({ owner }) {
  const { id, code } = await createInvitation(owner);
  return { as: owner, params: { id, code }, secrets: [code] };
}

const withBody = (arrange, body) => async (cast) => ({ ...(await arrange(cast)), body });

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /company/users': row([401, 200, 200, 403, 200], member),
  'PATCH /company/users/:id': row([401, 404, 404, 403, 404], withBody(member, { companyRole: 'admin' })),
  'DELETE /company/users/:id': row([401, 404, 404, 403, 404], member),
  'GET /company/invitations': row([401, 200, 200, 403, 200], invitation),
  'POST /company/invitations': row([401, 200, 200, 403, 200], withBody(invitation, { companyRole: 'member' })),
  'DELETE /company/invitations/:id': row([401, 404, 404, 403, 404], invitation),
  'GET /invitations/:code': row([200, 200, 200, 200, 200], invitation),
  'POST /invitations/:code/accept': row([401, 409, 409, 409, 409], async (cast) => ({
    ...(await invitation(cast)),
    as: await createUser(),
  })),
};

import { newEmail } from '#test/accounts.js';
import { row } from '../cast.js';

async function invited({ owner }) {
  const { inviteeEmail } = await owner.post('/referral/invitees', { email: newEmail() });
  return { as: owner, secrets: [inviteeEmail, (await owner.get('/referral')).code] };
}

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /referral': row([401, 200, 200, 200, 200], invited),
  'GET /referral/invitees': row([401, 200, 200, 200, 200], invited),
  'POST /referral/invitees': row([401, 200, 200, 200, 200], ({ owner }) => ({
    as: owner,
    body: { email: newEmail() },
  })),
};

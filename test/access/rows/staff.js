import { createOwner } from '#test/accounts.js';
import { row } from '../cast.js';
import { staffOnly } from '../staffOnly.js';

const REASON = { reason: 'False documents.' };

export default {
  'GET /staff/queue': staffOnly(),
  'GET /staff/companies': staffOnly(),
  'GET /staff/companies/:id': staffOnly(({ owner }) => ({ params: owner.company })),
  'POST /staff/companies/:id/suspend': staffOnly(async () => ({ params: (await createOwner()).company, body: REASON })),
  'POST /staff/companies/:id/reinstate': staffOnly(async ({ staff }) => ({
    params: await staff.post(`/staff/companies/${(await createOwner()).company.id}/suspend`, REASON),
  })),
  'POST /staff/console-code': staffOnly(),
  // The code is the proof, whoever brings it.
  'POST /auth/console': row([200, 200, 200, 200, 200], async ({ staff, signedOut }) => ({
    as: signedOut,
    body: await staff.post('/staff/console-code'),
  })),
};

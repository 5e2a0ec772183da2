import { randomUUID } from 'node:crypto';
import { createUser, PASSWORD } from '#test/accounts.js';
import { row } from '../cast.js';

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'POST /auth/signup': row([200, 200, 200, 200, 200], ({ signedOut }) => ({
    as: signedOut,
    body: { name: 'Purchaser', email: `${randomUUID()}@example.com`, password: PASSWORD },
  })),
  'POST /auth/login': row([200, 200, 200, 200, 200], ({ signedOut, owner }) => ({
    as: signedOut,
    body: { email: owner.user.email, password: PASSWORD },
  })),
  'POST /auth/logout': row([401, 200, 200, 200, 200], ({ owner }) => ({ as: owner }), { changesCast: true }),
  'GET /me': row([401, 200, 200, 200, 200], ({ owner }) => ({ as: owner, secrets: [owner.user.email] })),
  'POST /company': row([401, 409, 409, 409, 409], async () => ({
    as: await createUser(),
    body: { name: 'Nordkapp Shipping', roles: ['owner'], countryCode: 'NO' },
  })),
  'PATCH /company': row([401, 200, 200, 403, 200], ({ owner }) => ({
    as: owner,
    body: { paymentDays: 30 },
    secrets: [owner.company.id],
  })),
};

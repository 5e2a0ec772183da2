import { issueCode } from '#features/accounts/codes.js';
import { createUser, newEmail, PASSWORD } from '#test/accounts.js';
import { visitProvider } from '#test/signInProvider.js';
import { row } from '../cast.js';

const ANYONE = [200, 200, 200, 200, 200];
const ANY_USER = [401, 200, 200, 200, 200];

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'POST /auth/signup': row(ANYONE, ({ signedOut }) => ({
    as: signedOut,
    body: { name: 'Purchaser', email: newEmail(), password: PASSWORD },
  })),
  'POST /auth/login': row(ANYONE, ({ signedOut, owner }) => ({
    as: signedOut,
    body: { email: owner.user.email, password: PASSWORD },
  })),
  'POST /auth/logout': row(ANY_USER, ({ owner }) => ({ as: owner }), { changesCast: true }),
  'GET /me': row(ANY_USER, ({ owner }) => ({ as: owner, secrets: [owner.user.email] })),
  'GET /auth/options': row(ANYONE, ({ signedOut }) => ({ as: signedOut, secrets: ['only-for-tests'] })),
  'POST /auth/forgot-password': row(ANYONE, ({ signedOut }) => ({ as: signedOut, body: { email: newEmail() } })),
  'POST /auth/reset-password': row(ANYONE, async ({ signedOut }) => {
    const { user } = await createUser();
    const { code } = await issueCode(user.id, 'reset_password', null);
    return { as: signedOut, body: { email: user.email, code, password: PASSWORD } };
  }),
  'POST /auth/social/:provider/start': row(ANYONE, ({ signedOut }) => ({
    as: signedOut,
    params: { provider: 'harbour_id' },
    body: { returnTo: 'web' },
    secrets: ['only-for-tests'],
  })),
  'POST /auth/social/:provider': row(ANYONE, async ({ signedOut }) => ({
    as: signedOut,
    params: { provider: 'harbour_id' },
    body: (await visitProvider(newEmail())).body,
  })),
  'PATCH /me': row(ANY_USER, ({ owner }) => ({ as: owner, body: { mutedKinds: [] }, secrets: [owner.user.email] })),
  'POST /me/password': row(ANY_USER, ({ owner }) => ({
    as: owner,
    body: { password: PASSWORD, newPassword: PASSWORD },
    secrets: [PASSWORD, 'scrypt'],
  })),
  'POST /me/email': row(ANY_USER, ({ owner }) => ({ as: owner, body: { email: newEmail(), password: PASSWORD } }), {
    changesCast: true,
  }),
  'POST /me/email/code': row(ANY_USER, ({ owner }) => ({ as: owner })),
  'POST /me/email/confirm': row([401, 422, 422, 422, 422], async () => {
    const account = await createUser();
    const { code } = await issueCode(account.user.id, 'confirm_email', account.user.email);
    return { as: account, body: { code }, secrets: [account.user.email] };
  }),
  'POST /company': row([401, 409, 409, 409, 409], async () => ({
    as: await createUser(),
    body: { name: 'Nordkapp Shipping', roles: ['owner'], countryCode: 'NO' },
  })),
  'GET /time-zones': row(ANY_USER, ({ owner }) => ({ as: owner })),
  'PATCH /company': row(
    [401, 200, 200, 403, 200],
    ({ owner }) => ({
      as: owner,
      body: { paymentDays: 30 },
      secrets: [owner.company.id],
    }),
    { changesCast: true },
  ),
};

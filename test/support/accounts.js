// Accounts on the server that runs in this process. Each is an API client with its `user` and `company`.
import { randomUUID } from 'node:crypto';
import { joinCompany } from '#features/accounts/commands/joinCompany.js';
import { setStaff } from '#features/accounts/commands/setStaff.js';
import { signUp } from '#features/accounts/commands/signUp.js';
import { hashPassword } from '#features/accounts/passwords.js';
import { inTransaction } from '#platform/database/transaction.js';
import { settings } from '#platform/settings.js';
import { apiClient } from '../../dev/apiClient.js';

export const PASSWORD = 'only-a-test-password';

// A hash takes a fifth of a second, so all test accounts share one.
let passwordHash;

export const newEmail = () => `${randomUUID()}@example.com`;

export const clientWith = (token) => apiClient(settings.localUrl, token);

export const signedOut = () => clientWith();

export async function accountWith(token) {
  const client = clientWith(token);
  const { user, company } = await client.get('/me');
  return { ...client, user, company };
}

/** A further session, as on a second device. */
export const signInAgain = async ({ user }, password = PASSWORD) =>
  accountWith((await signedOut().post('/auth/login', { email: user.email, password })).token);

/** A user who has no company yet. */
export async function createUser({ name = 'Purchaser', email = newEmail() } = {}) {
  const hash = await (passwordHash ??= hashPassword(PASSWORD));
  const { token, user } = await inTransaction(() => signUp({ name, email }, hash));
  return { ...clientWith(token), user, company: null };
}

export async function createCompany(roles, { user, supplyPorts, ...details } = {}) {
  const founder = await createUser(user);
  const { token } = await founder.post('/company', { name: 'Nordkapp Shipping', countryCode: 'NO', roles, ...details });
  if (supplyPorts) await founder.patch('/company', { supplyPorts });
  return accountWith(token);
}

export const createOwner = (details) => createCompany(['owner'], details);

export const createSupplier = (details) =>
  createCompany(['supplier'], { name: 'Straits Marine Supply', countryCode: 'SG', ...details });

export const createForwarder = (details) =>
  createCompany(['forwarder'], { name: 'Delta Forwarding', countryCode: 'NL', ...details });

export const createCharterer = (details) =>
  createCompany(['charterer'], { name: 'Levant Grain Trading', countryCode: 'CH', ...details });

/** Another user of `account`'s company. Crew need a `vesselId`. */
export async function createColleague(account, companyRole, vesselId) {
  const { user, token } = await createUser({ name: companyRole === 'crew' ? 'Chief Officer' : 'Superintendent' });
  await inTransaction(() => joinCompany(user.id, { companyId: account.company.id, companyRole, vesselId }));
  return accountWith(token);
}

export async function createStaff() {
  const { user, token } = await createUser({ name: 'Support Desk' });
  await setStaff(user.email, true);
  return accountWith(token);
}

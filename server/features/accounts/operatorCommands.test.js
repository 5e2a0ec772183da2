import { afterAll, beforeAll, expect, it } from 'vitest';
import { newEmail, PASSWORD } from '#test/accounts.js';
import { runHawser, spawnServer } from '#test/command.js';
import { createScratchStore } from '#test/scratchStore.js';
import { apiClient } from '../../../dev/apiClient.js';

let store;
let server;

beforeAll(async () => {
  store = await createScratchStore();
  server = await spawnServer({
    ...store.environment,
    HAWSER_LOG_LEVEL: 'debug',
  });
});

afterAll(() => server.stop().finally(store.remove));

const as = (token) => apiClient(server.url, token);
const signUp = () => as().post('/auth/signup', { name: 'Support Desk', email: newEmail(), password: PASSWORD });

it('makes an account staff beside the running server, and says whose it is', async () => {
  const { token, user } = await signUp();
  await as(token).post('/company', { name: 'Harbour Office', roles: ['owner'], countryCode: 'NO' });

  const { code, stdout } = await runHawser(['staff', 'add', user.email.toUpperCase()], store.environment);
  expect(code).toBe(0);
  expect(stdout).toMatch(/Support Desk.*Company: Harbour Office.*Signed up: \d{4}-/s);
  expect((await as(token).get('/me')).user.staff).toBe(true);

  const unknown = await runHawser(['staff', 'add', newEmail()], store.environment);
  expect(unknown).toMatchObject({ code: 1, stderr: expect.stringContaining('No account has the address') });
});

it('with no mail server says whom to ask, and the operator’s code resets the password', async () => {
  const [{ email }, staff] = [(await signUp()).user, await signUp()];
  await runHawser(['staff', 'add', staff.user.email], store.environment);
  await as(staff.token).patch('/staff/operator', { email: 'help@example.com' });
  await expect(as().post('/auth/forgot-password', { email })).rejects.toThrow('Ask Hawser (help@example.com)');

  const [code] = /\d{4} \d{4}/.exec((await runHawser(['password', 'reset', email], store.environment)).stdout);
  const { user } = await as().post('/auth/reset-password', { email, code, password: 'a new pass phrase' });
  expect(user).toMatchObject({ email, emailConfirmed: false });
});

it('logs no token and no password', async () => {
  const { token, user } = await signUp();
  await as().call('POST', '/auth/login', { body: { email: user.email, password: `${PASSWORD}!` } });
  await as(`${token}x`).call('GET', '/me');
  await as(token).call('POST', '/me/password', { body: { password: PASSWORD, newPassword: 7 } });
  await fetch(`${server.url}/api/auth/login`, { method: 'POST', body: `{"password": "${PASSWORD}` });
  await server.stop();

  expect(server.output()).toContain('Hawser is ready');
  for (const secret of [token, PASSWORD, 'scrypt$']) expect(server.output()).not.toContain(secret);
});

import { describe, expect, it } from 'vitest';
import { minutesFromNow } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { clientWith, createUser, newEmail, PASSWORD, signedOut, signInAgain } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { openSocket } from '#test/socket.js';
import { useConnectedServer } from '#test/useConnectedServer.js';

const server = useConnectedServer({ HAWSER_PUBLIC_URL: 'https://hawser.example.com' });

const NEW_PASSWORD = 'a new pass phrase';
const ask = (email) => signedOut().call('POST', '/auth/forgot-password', { body: { email } });
const reset = (email, code) =>
  signedOut().call('POST', '/auth/reset-password', { body: { email, code, password: NEW_PASSWORD } });
const otherThan = (code) => code.replace(/\d/, (digit) => (Number(digit) + 1) % 10);
const outcomeOf = ({ status, body }) => ({ status, body });

async function userWithResetCode() {
  const account = await createUser();
  const { email } = account.user;
  await ask(email.toUpperCase());
  return { account, email, code: await server.mailbox.nextCode(email, /Reset/) };
}

describe('resetting a password', () => {
  it('takes a mailed code once, and ends every earlier session', async () => {
    const { account, email, code } = await userWithResetCode();
    const socket = await openSocket(account);
    const answers = await Promise.all([reset(email, code), reset(email, code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);

    await socket.closed;
    expect((await account.call('GET', '/me')).status).toBe(401);
    const { token } = answers.find(({ status }) => status === 200).body;
    expect((await clientWith(token).get('/me')).user.emailConfirmed).toBe(true);
    await expect(signInAgain(account)).rejects.toMatchObject({ status: 401 });
    await signInAgain(account, NEW_PASSWORD);
  });

  it('answers alike for a known and an unknown address, up to the limit and past it', async () => {
    const { email, code } = await userWithResetCode();
    const unknown = newEmail();
    await ask(unknown);
    for (let count = 1; count <= LIMITS.codesPerHour; count += 1) {
      const answer = outcomeOf(await ask(email));
      expect(answer.status).toBe(count < LIMITS.codesPerHour ? 204 : 429);
      expect(outcomeOf(await ask(unknown))).toEqual(answer);
    }
    expect(outcomeOf(await reset(unknown, code))).toEqual(outcomeOf(await reset(email, otherThan(code))));
    expect((await server.mailbox.next(email, /Reset/)).text).toContain('https://hawser.example.com/reset-password?');
    expect(server.mailbox.mailsTo(unknown)).toEqual([]);
  });

  it.each([
    [LIMITS.codeTries - 1, 200],
    [LIMITS.codeTries, 422],
  ])('after %i wrong tries answers the right code with %i', async (tries, status) => {
    const { email, code } = await userWithResetCode();
    await Promise.all(Array.from({ length: tries }, () => reset(email, otherThan(code))));
    expect((await reset(email, code)).status).toBe(status);
  });

  it('refuses a code that has expired, or that was sent for another purpose', async () => {
    const { email, code } = await userWithResetCode();
    expect((await reset(email, await server.mailbox.nextCode(email, /Confirm/))).status).toBe(422);
    setClock(minutesFromNow(LIMITS.codeMinutes + 1));
    expect((await reset(email, code)).status).toBe(422);
  });
});

describe('changing a password', () => {
  it('ends the other sessions and keeps this one', async () => {
    const { account, email, code } = await userWithResetCode();
    const socket = await openSocket(await signInAgain(account));
    await account.post('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD });
    await socket.closed;
    expect((await account.call('GET', '/me')).status).toBe(200);
    expect((await reset(email, code)).status).toBe(422);
    await signInAgain(account, NEW_PASSWORD);
  });

  it.each([{ password: 'wrong' }, {}])('answers %o with 422, which signs nobody out', async (proof) => {
    const refused = (await createUser()).post('/me/password', { ...proof, newPassword: NEW_PASSWORD });
    await expect(refused).rejects.toMatchObject({ status: 422, fields: { password: expect.any(String) } });
  });
});

describe('an e-mail address', () => {
  it('is confirmed by the code from signing up', async () => {
    const account = await createUser();
    const code = await server.mailbox.nextCode(account.user.email);
    await expect(account.post('/me/email/confirm', { code: otherThan(code) })).rejects.toMatchObject({ status: 422 });
    expect(await account.post('/me/email/confirm', { code })).toMatchObject({ emailConfirmed: true });
  });

  it('once changed, is confirmed only by a code that was sent to it', async () => {
    const [account, other, email] = [await createUser(), await createUser(), newEmail()];
    const oldCode = await server.mailbox.nextCode(account.user.email);
    await expect(account.post('/me/email', { email: other.user.email, password: PASSWORD })).rejects.toMatchObject({
      status: 409,
    });
    await account.post('/me/email', { email, password: PASSWORD });

    await expect(account.post('/me/email/confirm', { code: oldCode })).rejects.toMatchObject({ status: 422 });
    const code = await server.mailbox.nextCode(email);
    expect(await account.post('/me/email/confirm', { code })).toMatchObject({ email, emailConfirmed: true });
  });
});

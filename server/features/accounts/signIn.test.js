import { createDecoder } from 'fast-jwt';
import { describe, expect, it } from 'vitest';
import { daysFromNow, minutesFromNow } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { clientWith, createOwner, createUser, newEmail, PASSWORD, signedOut, signInAgain } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { openSocket } from '#test/socket.js';
import { useServer } from '#test/useServer.js';
import { forgetExpiredSessions } from './sessions.js';

useServer({ HAWSER_TRUST_PROXY: 'on' });

const signUp = (fields) =>
  signedOut().call('POST', '/auth/signup', {
    body: { name: 'Purchaser', email: newEmail(), password: PASSWORD, ...fields },
  });
const signIn = (email, password, headers) =>
  signedOut().call('POST', '/auth/login', { body: { email, password }, headers });

describe('signing up', () => {
  it('opens a session that has no company yet', async () => {
    const { status, body } = await signUp();
    expect(status).toBe(201);
    expect(createDecoder()(body.token)).toMatchObject({ roles: [], staff: false, exp: expect.any(Number) });
    expect(await clientWith(body.token).get('/me')).toEqual({ user: body.user, company: null, points: 0 });
    expect(JSON.stringify(body)).not.toContain('scrypt');
  });

  it('makes one account of an address, whatever its capitals and spaces', async () => {
    const first = await signUp({ email: 'Buyer@Example.com' });
    expect((await signUp({ email: 'BUYER@EXAMPLE.COM', password: 'another password' })).status).toBe(409);
    expect((await signIn('buyer@example.com ', PASSWORD)).body.user.id).toBe(first.body.user.id);
    expect((await signIn('buyer@example.com', 'another password')).status).toBe(401);
  });

  it('names each field that is wrong', async () => {
    const { status, body } = await signUp({ name: ' ', email: 'a@example.com, b@example.com', password: '123456789' });
    expect([status, Object.keys(body.error.fields)]).toEqual([422, ['name', 'email', 'password']]);
  });

  it('lets no request make anyone staff', async () => {
    const account = clientWith((await signUp({ staff: true })).body.token);
    await account.post('/company', { name: 'Skua', roles: ['owner'], countryCode: 'NO', staff: true });
    await account.patch('/company', { staff: true });
    const { id } = await account.patch('/me', { staff: true });
    await account.patch(`/company/users/${id}`, { companyRole: 'admin', staff: true });
    await expect(account.patch('/company', { roles: ['staff'] })).rejects.toMatchObject({ status: 422 });
    expect((await account.get('/me')).user.staff).toBe(false);
  });
});

describe('signing in', () => {
  it('answers alike for a wrong password and an unknown address', async () => {
    const { user } = await createUser();
    const [known, unknown] = [await signIn(user.email, 'wrong'), await signIn(newEmail(), 'wrong')];
    expect([known.status, unknown.status, known.body]).toEqual([401, 401, unknown.body]);
  });

  it('stops after ten failures for one address and account, and for nobody else', async () => {
    const [{ user }, other] = [await createUser(), await createUser()];
    await Promise.all(Array.from({ length: LIMITS.failedSignIns }, () => signIn(user.email, 'wrong')));

    const refused = await signIn(user.email, PASSWORD);
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
    expect(refused.body.error.message).toContain('10 wrong passwords in 15 minutes');
    expect((await signIn(other.user.email, PASSWORD)).status).toBe(200);
    expect((await signIn(user.email, PASSWORD, { 'x-forwarded-for': '192.0.2.7' })).status).toBe(200);
    setClock(minutesFromNow(16));
    expect((await signIn(user.email, PASSWORD)).status).toBe(200);
  });
});

describe('a session', () => {
  it('ends with its socket on signing out, and leaves other devices signed in', async () => {
    const desk = await createOwner();
    const phone = await signInAgain(desk);
    const socket = await openSocket(desk);
    await desk.post('/auth/logout');
    await socket.closed;
    expect((await desk.call('GET', '/me')).status).toBe(401);
    expect((await phone.call('GET', '/me')).status).toBe(200);
  });

  it('lasts one 30-day passage after another, while a token that was left behind lapses', async () => {
    const first = await createOwner();
    expect((await first.call('GET', '/me')).headers.has('hawser-token')).toBe(false);

    setClock(daysFromNow(31));
    const renewed = clientWith((await first.call('GET', '/me')).headers.get('hawser-token'));
    setClock(daysFromNow(31));
    await forgetExpiredSessions();
    expect((await renewed.call('GET', '/me')).status).toBe(200);
    expect((await first.call('GET', '/me')).status).toBe(401);
  });
});

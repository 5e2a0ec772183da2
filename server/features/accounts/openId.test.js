import { expect, it } from 'vitest';
import { minutesFromNow } from '#domain/days.js';
import { clientWith, createUser, newEmail, PASSWORD, signedOut, signInAgain } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { signInThroughProvider, visitProvider } from '#test/signInProvider.js';
import { useConnectedServer } from '#test/useConnectedServer.js';

const server = useConnectedServer();

const exchange = (body) => signedOut().post('/auth/social/harbour_id', body);

it('offers the providers that are set, and no other', async () => {
  expect((await signedOut().get('/auth/options')).providers).toEqual([{ id: 'harbour_id', name: 'Harbour ID' }]);
  await expect(signedOut().post('/auth/social/google/start', { returnTo: 'web' })).rejects.toMatchObject({
    status: 404,
  });
});

it('makes an account at the first sign-in, and finds it at the next from a phone', async () => {
  const email = newEmail();
  const { user } = await signInThroughProvider(email);
  expect(user).toMatchObject({ email, name: 'Fleet Manager', emailConfirmed: true, hasPassword: false });

  const { returnedTo, body } = await visitProvider(email, 'app');
  expect(returnedTo.href).toMatch(/^hawser:\/\/sign-in\/return\?/);
  expect([...returnedTo.searchParams.keys()]).toEqual(['code', 'state', 'iss']);
  const { token } = await exchange(body);
  expect((await clientWith(token).get('/me')).user.id).toBe(user.id);
});

it('takes a returned address once, and only from the device that started', async () => {
  const [own, other] = [await visitProvider(newEmail()), await visitProvider(newEmail())];
  other.returnedTo.searchParams.set('code', own.returnedTo.searchParams.get('code'));
  for (const callbackQuery of [own.body.callbackQuery, other.returnedTo.search, '?error=access_denied', 'nonsense']) {
    await expect(exchange({ ...other.body, callbackQuery })).rejects.toMatchObject({ status: 422 });
  }
  await exchange(own.body);
  await expect(exchange(own.body)).rejects.toMatchObject({ status: 422 });
});

it('never joins an account because the address matches', async () => {
  const { user } = await createUser();
  await expect(signInThroughProvider(user.email.toUpperCase())).rejects.toMatchObject({ status: 409 });
});

it('gives an account with an unproven address to the one who reads that address’s mail', async () => {
  const email = `unverified-${newEmail()}`;
  expect((await signInThroughProvider(email)).user.emailConfirmed).toBe(false);
  await signedOut().post('/auth/forgot-password', { email });
  const code = await server.mailbox.nextCode(email, /Reset/);
  await signedOut().post('/auth/reset-password', { email, code, password: PASSWORD });
  await expect(signInThroughProvider(email)).rejects.toMatchObject({ status: 409 });
});

it('sets a first password only soon after a sign-in', async () => {
  const [prompt, late] = [await signInThroughProvider(newEmail()), await signInThroughProvider(newEmail())];
  const setPassword = ({ token }) => clientWith(token).post('/me/password', { newPassword: PASSWORD });
  await expect(signInAgain(prompt)).rejects.toMatchObject({ status: 401 });
  await setPassword(prompt);
  await signInAgain(prompt);

  setClock(minutesFromNow(16));
  await expect(setPassword(late)).rejects.toMatchObject({ status: 409, code: 'sign_in_again' });
});

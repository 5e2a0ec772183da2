import { expect, it } from 'vitest';
import { newEmail } from '#test/accounts.js';
import { signInThroughProvider, startSignInProvider } from '#test/signInProvider.js';
import { useServer } from '#test/useServer.js';

useServer(() => startSignInProvider('client_secret_basic'));

it('signs in through a provider that supports only client_secret_basic', async () => {
  const email = newEmail();
  expect((await signInThroughProvider(email)).user.email).toBe(email);
});

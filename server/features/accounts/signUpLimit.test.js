import { expect, it, vi } from 'vitest';
import { newEmail, PASSWORD, signedOut } from '#test/accounts.js';
import { useServer } from '#test/useServer.js';

// Reaching the real limit would take most of a minute.
await vi.hoisted(async () => {
  (await import('#domain/limits.js')).LIMITS.signUpsPerHour = 3;
});

useServer();

const signUp = (headers) =>
  signedOut().post('/auth/signup', { name: 'Purchaser', email: newEmail(), password: PASSWORD }, { headers });

it('refuses sign-ups past the hour’s limit for one address, whatever address it claims', async () => {
  for (let count = 0; count < 3; count += 1) await signUp();
  await expect(signUp({ 'x-forwarded-for': '192.0.2.7' })).rejects.toThrow(/429 .*3 sign-ups an hour/);
});

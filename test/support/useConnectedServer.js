import { afterAll } from 'vitest';
import { startMailbox } from './mailbox.js';
import { startSignInProvider } from './signInProvider.js';
import { useServer } from './useServer.js';

/** `useServer` with a mail server, which is its `mailbox`, and a sign-in provider. */
export function useConnectedServer(overrides) {
  afterAll(() => server.mailbox?.stop());
  const server = useServer(async () => {
    server.mailbox = await startMailbox();
    return { SMTP_URL: server.mailbox.url, ...(await startSignInProvider()), ...overrides };
  });
  return server;
}

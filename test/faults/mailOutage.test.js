import { expect, it, onTestFinished } from 'vitest';
import { newEmail, PASSWORD } from '#test/accounts.js';
import { startMailbox } from '#test/mailbox.js';
import { startTcpProxy } from '#test/tcpProxy.js';
import { createTestStore, spawnTestServer } from '#test/testStores.js';
import { apiClient } from '../../dev/apiClient.js';

it('logs a mail that cannot be sent, and delivers it once the mail server is back', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const proxy = await startTcpProxy(mailbox.url);
  onTestFinished(proxy.stop);
  const server = await spawnTestServer({ ...(await createTestStore()), SMTP_URL: proxy.url, HAWSER_LOG_LEVEL: 'warn' });

  proxy.disconnect();
  const email = newEmail();
  await apiClient(server.url).post('/auth/signup', { name: 'Purchaser', email, password: PASSWORD });
  await expect.poll(server.output).toMatch(/An e-mail was not sent.*"triesAgain":true/);

  proxy.reconnect();
  await expect.poll(() => mailbox.mailsTo(email), { timeout: 30_000 }).toHaveLength(1);
}, 60_000);

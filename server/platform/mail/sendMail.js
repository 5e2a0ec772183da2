import { log } from '../log.js';
import { settings } from '../settings.js';

// An unresponsive mail server must not block the job queue, or a shutdown, for minutes.
const TIMEOUTS = { dnsTimeout: 10_000, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const INVALID_MAILBOX_CODES = [501, 550, 551, 553];
// Enhanced status codes 5.7.x, such as "relaying denied", reject the sender's configuration and not the mailbox.
const POLICY_REJECTION = /^\d{3}[ -]5\.7\./;

const getSender = () => settings.mailFrom ?? `Hawser <no-reply@${new URL(settings.publicUrl).hostname}>`;

const isInvalidRecipient = ({ command, responseCode, response }) =>
  command === 'RCPT TO' && INVALID_MAILBOX_CODES.includes(responseCode) && !POLICY_REJECTION.test(response);

/** Without `requireTLS`, nodemailer sends the password in plain text to a server that does not offer STARTTLS. */
export function buildTransportOptions(smtpUrl) {
  const { password, hostname, searchParams } = new URL(smtpUrl);
  const requiresTls = password && !LOOPBACK_HOSTS.includes(hostname) && !searchParams.has('requireTLS');
  return { url: smtpUrl, ...TIMEOUTS, ...(requiresTls && { requireTLS: true }) };
}

/**
 * Sends one e-mail. Call it from a job, never from a write: it throws when a retry may succeed.
 * It goes as plain text, which is light on a ship's link and can carry nobody's markup.
 */
export async function sendMail({ to, subject, paragraphs }) {
  if (!settings.smtpUrl) return;
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(buildTransportOptions(settings.smtpUrl));
  try {
    await transport.sendMail({
      from: getSender(),
      to: { address: to },
      subject,
      text: `${paragraphs.join('\n\n')}\n`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  } catch (error) {
    // A mail server's response often repeats the address, which must stay out of the log.
    const reason = error.message.replaceAll(to, 'the recipient');
    if (!isInvalidRecipient(error)) throw new Error(`An e-mail was not sent: ${reason}`);
    log.warn({ reason }, 'The mail server refused a recipient');
  } finally {
    // With `?pool=true` in the URL, the connection would otherwise stay open.
    transport.close();
  }
}

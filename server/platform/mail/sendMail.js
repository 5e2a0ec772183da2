import { log } from '../log.js';
import { settings } from '../settings.js';

// A silent mail server must not keep the job queue, or a shutdown, waiting for minutes.
const TIMEOUTS = { dnsTimeout: 10_000, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

const sender = () => settings.mailFrom ?? `Hawser <no-reply@${new URL(settings.publicUrl).hostname}>`;

const isUnknownRecipient = (error) => error.command === 'RCPT TO' && error.responseCode >= 500;

/**
 * Sends one e-mail. Call it from a job, never from a write: it throws when it is worth another try.
 * It goes as plain text, which is light on a ship's link and can carry nobody's markup.
 */
export async function sendMail({ to, subject, paragraphs }) {
  if (!settings.smtpUrl) return;
  const { createTransport } = await import('nodemailer');
  try {
    await createTransport({ url: settings.smtpUrl, ...TIMEOUTS }).sendMail({
      from: sender(),
      to: { address: to },
      subject,
      text: `${paragraphs.join('\n\n')}\n`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  } catch (error) {
    // A mail server's answer often repeats the address, which must stay out of the log.
    const reason = error.message.replaceAll(to, 'the recipient');
    if (!isUnknownRecipient(error)) throw new Error(`An e-mail was not sent: ${reason}`);
    log.warn({ reason }, 'The mail server refused a recipient');
  }
}

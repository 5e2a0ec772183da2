import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server. `next(address)` takes the first mail to it not taken yet; `refuseWith` is an SMTP status. */
export async function startMailbox() {
  const mails = [];
  const taken = new Set();
  const mailbox = { refuseWith: null, refusals: 0 };

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      if (!mailbox.refuseWith) return done();
      mailbox.refusals += 1;
      const message = mailbox.refusalMessage ?? `No mail is taken for ${address}`;
      done(Object.assign(new Error(message), { responseCode: mailbox.refuseWith }));
    },
    async onData(stream, { envelope }, done) {
      mails.push({ ...(await simpleParser(stream)), recipients: envelope.rcptTo.map(({ address }) => address) });
      server.emit('mail');
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mailsTo = (address) => mails.filter(({ recipients }) => recipients.includes(address));

  async function next(address, subject = /./) {
    for (;;) {
      const mail = mailsTo(address).find((candidate) => !taken.has(candidate) && subject.test(candidate.subject));
      if (mail) return taken.add(mail) && mail;
      await once(server, 'mail');
    }
  }

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mailsTo,
    next,
    nextCode: async (address, subject) => /\d{4} \d{4}/.exec((await next(address, subject)).text)[0],
    stop: () => new Promise((stopped) => server.close(stopped)),
  });
}

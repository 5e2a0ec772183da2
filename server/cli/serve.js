import { User } from '#models/accounts.js';
import { isWebAppBuilt } from '#platform/http/webApp.js';
import { settings } from '#platform/settings.js';
import { startServer } from '../startServer.js';

// Started through npm, the command is not on the operator's PATH.
const COMMAND = process.env.npm_command ? 'npx hawser' : 'hawser';

async function missingSetUp() {
  const hasStaff = await User.findOne({ where: { staff: true }, attributes: ['id'] });
  return [
    !isWebAppBuilt() && 'Web app: not built, so only the API runs. Run "npm start" in Hawser’s folder.',
    !settings.hasPublicUrl &&
      'Public address: links lead to this machine. Set HAWSER_PUBLIC_URL=https://hawser.example.com',
    !settings.smtpUrl && 'Mail: none is sent. Set SMTP_URL=smtps://user:password@mail.example.com',
    !hasStaff && `Staff: nobody answers tickets. Sign up, then run "${COMMAND} staff add EMAIL".`,
  ].filter(Boolean);
}

export function stopOnSignals(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));
}

export async function serve() {
  const { url, stop } = await startServer();
  stopOnSignals(stop);

  const missing = await missingSetUp();
  if (missing.length > 0) console.log(`\nNot set up yet:\n${missing.map((line) => `  - ${line}`).join('\n')}`);
  console.log(`\nHawser is ready. Open ${settings.publicUrl}${settings.hasPublicUrl ? ` (listening on ${url})` : ''}`);
}

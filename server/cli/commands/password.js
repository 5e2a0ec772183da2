import { LIMITS } from '#domain/limits.js';
import { describeAccount } from '../describeAccount.js';
import { withDatabase } from '../withDatabase.js';

const printResetCode = (email) =>
  withDatabase(async () => {
    const { issueResetCode } = await import('#features/accounts/commands/resetPassword.js');
    const { user, code } = await issueResetCode(email);
    console.log(describeAccount(user, `can choose a new password with the code ${code}`));
    console.log(`It is good for ${LIMITS.codeMinutes} minutes, under "Forgot it?" on the sign-in screen.`);
  });

export default (program) =>
  program
    .command('password')
    .description('help a user who cannot sign in')
    .command('reset <email>')
    .description('print a code with which the user chooses a new password')
    .action(printResetCode);

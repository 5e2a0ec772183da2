import { describeAccount } from '../describeAccount.js';
import { withDatabase } from '../withDatabase.js';

const change = (staff, outcome) => (email) =>
  withDatabase(async () => {
    const { changeStaff } = await import('#features/staff/commands/changeStaff.js');
    console.log(describeAccount(await changeStaff(email, staff), outcome));
  });

export default (program) => {
  const staff = program.command('staff').description('choose who works the Staff Console');
  staff.command('add <email>').description('make an existing account staff').action(change(true, 'is now staff'));
  staff
    .command('remove <email>')
    .description('make a staff account an ordinary one')
    .action(change(false, 'is no longer staff'));
};

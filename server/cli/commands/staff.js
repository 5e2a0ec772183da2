import { withDatabase } from '../withDatabase.js';

const change = (staff, outcome) => (email) =>
  withDatabase(async () => {
    const { setStaff } = await import('#features/accounts/commands/setStaff.js');
    const user = await setStaff(email, staff);
    // Anyone can sign up with any address, so the operator should see whose account this is.
    console.log(`${user.name} <${user.email}> ${outcome}.`);
    console.log(`  Company: ${user.company?.name ?? 'none yet'}\n  Signed up: ${user.createdAt.toISOString()}`);
  });

export default (program) => {
  const staff = program.command('staff').description('choose who works the Staff Console');
  staff.command('add <email>').description('make an existing account staff').action(change(true, 'is now staff'));
  staff
    .command('remove <email>')
    .description('make a staff account an ordinary one')
    .action(change(false, 'is no longer staff'));
};

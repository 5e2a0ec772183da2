import { setStaff } from '#features/accounts/commands/setStaff.js';

export default async function addStaff(world) {
  world.staff = await world.signUp('staff', 'Support');
  await setStaff(world.staff.user.email, true);
}

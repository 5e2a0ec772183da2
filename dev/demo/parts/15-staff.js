import { setStaff } from '#features/accounts/commands/setStaff.js';

export default async function addStaff(world) {
  world.staff = await world.signUp('staff', 'Support');
  await setStaff(world.staff.user.email, true);
  await world.staff.patch('/staff/operator', {
    name: 'Hawser Marketplace',
    email: 'support@example.com',
    phone: '+65 6555 0100',
    bankDetails: 'Example Bank, Singapore\nHawser Marketplace Pte Ltd\nAccount 000-000000-0',
    bannerDayPrice: '25',
    timeZone: 'Asia/Singapore',
  });
}

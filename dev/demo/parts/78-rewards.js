import { createReward, redeem } from '#test/rewards.js';
import { placeOrder } from '#test/supply.js';
import { catalogueLines } from '../lines.js';

const REWARDS = [
  ['Phone cards for the crew', 'Ten satellite phone cards, sent to a vessel of your choice.', 40],
  ['Crew welfare parcel', 'Coffee, chocolate and games for the mess, delivered with your next stores.', 120],
  ['Gift to a seafarers’ mission', 'We give USD 100 in your company’s name.', 250],
  ['Half a day with a purchasing consultant', 'We go through a year of your orders and show where to save.', 1000],
];

export default async function addRewards(world) {
  const { owner, straits, jurong, staff, daysAgo } = world;
  const [phoneCards] = await Promise.all(
    REWARDS.map(([name, description, cost]) => createReward(staff, { name, description, cost })),
  );

  const invitee = await world.foundCompany('invitee', 'Fleet manager', {
    companyName: 'Lofoten Coastal Carriers',
    roles: ['owner'],
    countryCode: 'NO',
    timeZone: 'Europe/Oslo',
    referralCode: (await owner.get('/referral')).code,
  });
  const vessel = await invitee.post('/vessels', {
    name: 'Puffin',
    imo: '9990208',
    type: 'general_cargo',
    flag: 'NO',
    dwt: 8200,
  });
  const lines = await catalogueLines(invitee, [['bow shackle 16 mm', '12']]);
  await placeOrder({ owner: invitee, supplier: jurong, request: { vesselId: vessel.id, title: 'Deck stores', lines } });
  world.invitee = invitee;

  await daysAgo(3, async () => {
    const { id } = await redeem(owner, phoneCards);
    await staff.post(`/staff/redemptions/${id}/fulfil`, { note: 'They go aboard Polar Tern in Singapore.' });
  });
  await daysAgo(1, () => redeem(straits, phoneCards));
}

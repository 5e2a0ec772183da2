import { addDays, todayIn } from '#domain/days.js';
import { decide, payFor } from '#test/banners.js';
import { drawBannerImage } from '../bannerImages.js';

const atPort = (target) => ({ targetType: 'port', target });
const inCategory = (target) => ({ targetType: 'category', target });

export default async function addBanners({ straits, maas, jurong, staff, owner, aegean, invitee, daysAgo }) {
  async function order(supplier, scene, headline, aim, daysAhead = 0) {
    const startDate = addDays(todayIn(supplier.company.timeZone), daysAhead);
    const fields = { headline, ...aim, startDate, endDate: addDays(startDate, 13) };
    return payFor(supplier, await supplier.upload('/banners', await drawBannerImage(scene), fields));
  }
  const paid = async (...banner) => decide(staff, 'confirm-payment', await order(...banner));
  const live = async (...banner) => decide(staff, 'approve', await paid(...banner));

  const running = await daysAgo(6, async () => [
    await live(straits, 'launch', 'Launch service to all anchorages', atPort('SGSIN')),
    await live(maas, 'rope', 'Mooring lines, spliced overnight', inCategory('21')),
    await live(jurong, 'paint', 'Deck paint tinted while you bunker', inCategory('25')),
  ]);

  const buyers = [owner, aegean, invitee];
  for (const days of [6, 5, 4, 3, 2, 1]) {
    await daysAgo(days, async () => {
      for (const { id } of running) {
        for (const buyer of buyers.slice(days % 3)) await buyer.post(`/banners/${id}/views`);
        if (days % 3 === 0) await owner.post(`/banners/${id}/taps`);
      }
    });
  }

  await daysAgo(2, () => order(straits, 'paint', 'Anti-fouling in stock at Fujairah', atPort('AEFJR'), 9));
  await daysAgo(1, () => paid(maas, 'launch', 'Stores barge to every Botlek jetty', atPort('NLRTM'), 1));
}

import { notify } from '#features/notifications/notify.js';

export async function notifyStaff(banner, title, { exceptUserId } = {}) {
  const supplier = await banner.getSupplier({ attributes: ['name'] });
  await notify(
    { staff: true, except: exceptUserId },
    {
      kind: 'support',
      title,
      body: `${supplier.name} · ${banner.headline}`,
      linkedType: 'staff_banner',
      linkedId: banner.id,
    },
  );
}

import { notify } from '#features/notifications/notify.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { announceChange } from '#platform/realtime/publish.js';

/** Puts a step on the banner's timeline. With a `title`, its supplier is notified. */
export async function recordBannerStep(banner, action, { actor, reason, title } = {}) {
  const { id, supplierId, headline } = banner;
  await addToTimeline(id, actor, action, { reason });
  await announceChange({ companyIds: [supplierId], staff: true }, 'banner', id);
  if (title) {
    await notify(
      { companyIds: [supplierId] },
      { kind: 'account', title, body: headline, linkedType: 'banner', linkedId: id },
    );
  }
}

import { User } from '#models/accounts.js';
import { Notification } from '#models/notifications.js';
import { job } from '#platform/jobs/job.js';
import { importSettingsModule } from '#platform/modules.js';
import { settings } from '#platform/settings.js';
import { presentNotification } from './presenter.js';

let sendPush;

export async function loadPushSender() {
  if (!settings.pushModule) return;
  ({ sendPush } = await importSettingsModule('HAWSER_PUSH_MODULE', settings.pushModule, ['sendPush']));
}

export const pushJob = job('push-notification', {
  async run({ id }) {
    const notification = await Notification.findOne({ where: { id, readAt: null } });
    const user = notification && (await User.findByPk(notification.userId));
    if (user?.pushToken) await sendPush?.({ token: user.pushToken, notification: presentNotification(notification) });
  },
});

export async function queuePushes(notifications) {
  if (settings.pushModule) await pushJob.enqueueEach(notifications.map(({ id }) => ({ id })));
}

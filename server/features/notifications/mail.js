import { Op } from 'sequelize';
import { minutesFromNow } from '#domain/days.js';
import { User } from '#models/accounts.js';
import { Notification } from '#models/notifications.js';
import { inTransaction, ROW_LOCK } from '#platform/database/transaction.js';
import { NEWEST_FIRST } from '#platform/http/paging.js';
import { job } from '#platform/jobs/job.js';
import { sendMail } from '#platform/mail/sendMail.js';
import { settings } from '#platform/settings.js';

const UNREAD_MINUTES = 3;
const NOTICES_IN_A_MAIL = 20;

/** An address that is not confirmed may be a stranger's, so it hears nothing of a company's trade. */
export const mailTimeFor = (user) =>
  settings.smtpUrl && user.emailConfirmedAt ? minutesFromNow(UNREAD_MINUTES) : null;

const paragraphOf = ({ id, title, body }) => `${title}\n${body}\n${settings.publicUrl}/notifications/${id}`;

export const noticeMailJob = job('mail-notices', {
  async run({ userId, ids }) {
    const user = await User.findByPk(userId);
    const notices = await Notification.findAll({ where: { id: ids, readAt: null }, order: NEWEST_FIRST });
    if (!user.emailConfirmedAt || notices.length === 0) return;
    const unlisted = notices.length - NOTICES_IN_A_MAIL;
    await sendMail({
      to: user.email,
      subject: notices[0].title + (notices.length > 1 ? `, and ${notices.length - 1} more` : ''),
      paragraphs: [
        ...notices.slice(0, NOTICES_IN_A_MAIL).map(paragraphOf),
        ...(unlisted > 0 ? [`${unlisted} more: ${settings.publicUrl}/notifications`] : []),
        `Choose what Hawser tells you: ${settings.publicUrl}/profile/notifications`,
      ],
    });
  },
});

async function queueMailFor(userId) {
  const waiting = { userId, mailAt: { [Op.ne]: null } };
  const ids = (await Notification.findAll({ where: waiting, attributes: ['id'], lock: ROW_LOCK })).map(({ id }) => id);
  await Notification.update({ mailAt: null }, { where: { id: ids } });
  await noticeMailJob.enqueue({ userId, ids }, { userId });
}

/** Once a user's oldest notice has waited long enough, all that they have not read go out in one e-mail. */
export async function queueNoticeMails() {
  const due = await Notification.findAll({
    where: { mailAt: { [Op.lte]: new Date() } },
    attributes: ['userId'],
    group: ['userId'],
    raw: true,
  });
  for (const { userId } of due) await inTransaction(() => queueMailFor(userId));
}

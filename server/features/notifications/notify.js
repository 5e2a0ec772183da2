import { Op } from 'sequelize';
import { v7 as createOrderedId } from 'uuid';
import { User } from '#models/accounts.js';
import { Notification } from '#models/notifications.js';
import { findRows } from '#platform/database/plainRows.js';
import { insertRows } from '#platform/database/rowWrites.js';
import { publishEach } from '#platform/realtime/publish.js';
import { mailTimeFor } from './mail.js';
import { presentNotification } from './presenter.js';
import { queuePushes } from './push.js';

function findUsers({ userIds = [], companyIds = [], crewOf, staff }) {
  const groups = [
    userIds.length > 0 && { id: userIds },
    companyIds.length > 0 && { companyId: companyIds, companyRole: { [Op.ne]: 'crew' } },
    crewOf && { vesselId: crewOf, companyRole: 'crew' },
    staff && { staff: true },
  ];
  return findRows(User, {
    where: { [Op.or]: groups.filter(Boolean), deletedAt: null },
    attributes: ['id', 'emailConfirmedAt', 'pushToken', 'mutedKinds'],
  });
}

/**
 * Tells an audience (as `publish` takes it, less the user `except`) of something to act on.
 * The text names companies and vessels, never a person: it must outlive their account.
 */
export async function notify({ except, ...audience }, { kind, title, body, linkedType = null, linkedId = null }) {
  const users = (await findUsers(audience)).filter(({ id }) => id !== except);
  if (users.length === 0) return;
  // A kind that is switched off still goes on the list.
  const wants = (user) => !user.mutedKinds.includes(kind);
  const createdAt = new Date();
  const notifications = users.map((user) => ({
    id: createOrderedId(),
    userId: user.id,
    kind,
    title,
    body,
    linkedType,
    linkedId,
    readAt: null,
    mailAt: wants(user) ? mailTimeFor(user) : null,
    createdAt,
  }));
  await insertRows(Notification, notifications);
  await queuePushes(notifications.filter((_, index) => users[index].pushToken && wants(users[index])));
  await publishEach(
    notifications.map((row) => [row.userId, { type: 'notification', notification: presentNotification(row) }]),
  );
}

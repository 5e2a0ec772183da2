import { forgetNotifications } from '#features/notifications/commands/forgetNotifications.js';
import { SocialIdentity } from '#models/accounts.js';
import { forgetCodes } from '../codes.js';
import { endAllSessions } from '../sessions.js';

export const FORMER_USER = 'Former user';

/** The row stays, because trade records point at it. */
export async function emptyAccount(user) {
  const userId = user.id;
  await user.update({
    name: FORMER_USER,
    email: null,
    emailConfirmedAt: null,
    phone: null,
    passwordHash: null,
    staff: false,
    formerDetails: [],
    deletedAt: new Date(),
  });
  await SocialIdentity.destroy({ where: { userId } });
  await forgetCodes({ userId });
  await forgetNotifications(userId);
  await endAllSessions(userId);
}

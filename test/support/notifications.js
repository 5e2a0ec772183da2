import { notify } from '#features/notifications/notify.js';
import { inTransaction } from '#platform/database/transaction.js';

/** Tells one account of something, and gives the notification as its list shows it. */
export async function createNotification(account, fields) {
  const notice = { kind: 'quotes', title: 'New quote', body: 'Straits Marine Supply has quoted.', ...fields };
  await inTransaction(() => notify({ userIds: [account.user.id] }, notice));
  return (await account.get('/notifications')).items[0];
}

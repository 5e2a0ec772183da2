import { createNotification } from '#test/notifications.js';
import { row } from '../cast.js';

async function ownersNotice({ owner }) {
  const { id } = await createNotification(owner);
  return { as: owner, params: { id }, secrets: [id] };
}

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /notifications': row([401, 200, 200, 200, 200], ownersNotice),
  'GET /notifications/unread': row([401, 200, 200, 200, 200], ownersNotice),
  'GET /notifications/:id': row([401, 404, 404, 404, 404], ownersNotice),
  'POST /notifications/:id/read': row([401, 404, 404, 404, 404], ownersNotice),
  'POST /notifications/read': row([401, 200, 200, 200, 200], ownersNotice),
};

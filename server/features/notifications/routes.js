import { listQuery } from '#domain/schemas/fields.js';
import { signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { listNotifications } from './queries.js';

export default [
  route('GET /notifications', {
    summary: 'List your notifications, newest first',
    answer: 'A list of `{id, kind, title, body, linkedType, linkedId, readAt, createdAt}`.',
    policy: signedIn,
    query: listQuery(),
    handle: ({ actor, query }) => listNotifications(actor, query),
  }),
];

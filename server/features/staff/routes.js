import { workQueueQuery } from '#domain/schemas/staff.js';
import { staff } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { listWork } from './workQueue.js';

export default [
  route('GET /staff/queue', {
    summary: 'List all that waits for staff, the longest wait first',
    answer: 'A list of `{type, id, title, companyName, since}`, with `counts` by type.',
    policy: staff,
    query: workQueueQuery,
    handle: ({ query }) => listWork(query),
  }),
];

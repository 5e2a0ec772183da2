import { homeQuery } from '#domain/schemas/home.js';
import { anyColleague } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { readHome } from './queries.js';

export default [
  route('GET /home', {
    summary: 'Read what needs you today, your open counts and what comes next, for one of your roles',
    answer: '`{role, firstStep, needs, counts, upcoming}`. A need names one record, or with `total` stands for many.',
    policy: anyColleague,
    query: homeQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => readHome(actor, query),
  }),
];

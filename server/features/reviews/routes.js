import { listQuery } from '#domain/schemas/fields.js';
import { reviewSchema } from '#domain/schemas/reviews.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { addReview } from './commands/addReview.js';
import { REVIEWED } from './policy.js';
import { presentReview } from './presenter.js';
import { listRecordReviews } from './queries.js';

export default Object.entries(REVIEWED).flatMap(([recordType, { end }]) => [
  route(`GET /${recordType}s/:id/reviews`, {
    summary: `List the reviews of your ${recordType}`,
    answer: 'A list of reviews, with the other `company`, and `actions`, which has `review` while you may write one.',
    policy: office(),
    query: listQuery(),
    handle: ({ actor, params, query }) => listRecordReviews(actor, { recordType, recordId: params.id }, query),
  }),
  route(`POST /${recordType}s/:id/reviews`, {
    summary: `Review the other company, once, after the ${recordType} is ${end}`,
    answer: `\`{id, ${recordType}Id, fromCompanyId, toCompanyId, stars, text}\``,
    policy: office(),
    body: reviewSchema,
    status: 201,
    handle: async ({ actor, params, body }) =>
      presentReview(await addReview(actor, { recordType, recordId: params.id }, body), actor),
  }),
]);

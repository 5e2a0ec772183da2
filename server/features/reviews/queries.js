import { Company } from '#models/accounts.js';
import { slicePage } from '#platform/http/paging.js';
import { findStanding } from './policy.js';
import { presentReview } from './presenter.js';

export async function listRecordReviews(actor, subject, page) {
  const { reviews, otherId, refusal } = await findStanding(actor, subject);
  const items = reviews.map((review) => presentReview(review, actor));
  return {
    ...slicePage(page, items),
    company: await Company.findByPk(otherId, { attributes: ['id', 'name'], raw: true }),
    actions: refusal ? [] : ['review'],
  };
}

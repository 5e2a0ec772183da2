import { countOf } from '#domain/countOf.js';
import { addToRating } from '#features/accounts/commands/addToRating.js';
import { notify } from '#features/notifications/notify.js';
import { earnPoints } from '#features/points/points.js';
import { Review } from '#models/reviews.js';
import { findRow } from '#platform/database/plainRows.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { conflict } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { findStanding, REVIEWED } from '../policy.js';
import { AUTHOR } from '../presenter.js';

export async function addReview(actor, subject, { id, stars, text }) {
  const { record, role, otherId, refusal } = await findStanding(actor, subject, { lock: ROW_LOCK });
  if (refusal) throw conflict(refusal);
  const parties = { fromCompanyId: actor.companyId, fromRole: role, toCompanyId: otherId };
  const review = await Review.create({ id, stars, text, ...subject, ...parties });
  await addToRating(otherId, stars);
  await earnPoints(actor, 'review', review.id);
  await announceChange({ companyIds: [actor.companyId] }, subject.recordType, record.id);
  await notify(
    { companyIds: [otherId] },
    {
      kind: REVIEWED[subject.recordType].kind,
      title: `Review from ${actor.companyName}`,
      body: `${countOf(stars, 'star')} for ${record.reference}.`,
      linkedType: subject.recordType,
      linkedId: record.id,
    },
  );
  return findRow(Review, { where: { id: review.id }, include: AUTHOR });
}

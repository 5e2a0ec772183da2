import { HAS_ENDED } from '#domain/reviews.js';
import { Fixture } from '#models/charter.js';
import { Shipment } from '#models/freight.js';
import { Order } from '#models/orders.js';
import { Review } from '#models/reviews.js';
import { findRow, findRows } from '#platform/database/plainRows.js';
import { notFound } from '#platform/errors.js';
import { AUTHOR } from './presenter.js';

/** What can be reviewed. Each side is a column, such as `buyerId`. */
export const REVIEWED = {
  order: { model: Order, sides: ['buyer', 'supplier'], kind: 'orders', end: 'delivered' },
  shipment: { model: Shipment, sides: ['shipper', 'forwarder'], kind: 'freight', end: 'delivered' },
  fixture: { model: Fixture, sides: ['owner', 'charterer'], kind: 'charter', end: 'completed' },
};

function refusalOf(recordType, record, isReviewed) {
  if (isReviewed) return `Your company has already reviewed this ${recordType}.`;
  if (record.status === 'disputed') return `This ${recordType} is frozen until staff resolve its dispute.`;
  return HAS_ENDED[recordType](record)
    ? null
    : `This ${recordType} can be reviewed once it is ${REVIEWED[recordType].end}.`;
}

/** A record's reviews, the caller's `role` in it, the `otherId` of the other company, and any `refusal` of a review now. */
export async function findStanding({ companyId }, { recordType, recordId }, options) {
  const { model, sides } = REVIEWED[recordType];
  const record = await findRow(model, { where: { id: recordId }, ...options });
  const role = sides.find((side) => record?.[`${side}Id`] === companyId);
  if (!role) throw notFound(recordType);
  const reviews = await findRows(Review, { where: { recordType, recordId }, include: AUTHOR, order: ['createdAt'] });
  const isReviewed = reviews.some(({ fromCompanyId }) => fromCompanyId === companyId);
  const otherId = record[`${sides.find((side) => side !== role)}Id`];
  return { record, reviews, role, otherId, refusal: refusalOf(recordType, record, isReviewed) };
}

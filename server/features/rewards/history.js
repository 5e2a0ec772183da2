import { pointsBalance } from '#features/points/points.js';
import { Company } from '#models/accounts.js';
import { CharterRequest, Fixture } from '#models/charter.js';
import { FreightRequest, Shipment } from '#models/freight.js';
import { Order } from '#models/orders.js';
import { PointsEntry } from '#models/points.js';
import { Review } from '#models/reviews.js';
import { Redemption } from '#models/rewards.js';
import { Rfq } from '#models/rfqs.js';
import { findRowPage } from '#platform/http/paging.js';

const ON_A_REQUEST = ['quote_sent', 'order_placed'];

/** What entries can be about. Names are read now, so that a closed company's is gone from here too. */
const SUBJECTS = [
  { actions: ON_A_REQUEST, model: Rfq, column: 'reference', linkedType: 'rfq' },
  { actions: ON_A_REQUEST, model: FreightRequest, column: 'reference', linkedType: 'freight_request' },
  { actions: ON_A_REQUEST, model: CharterRequest, column: 'reference', linkedType: 'charter_request' },
  { actions: ['delivery_completed', 'review'], model: Order, column: 'reference', linkedType: 'order' },
  { actions: ['delivery_completed', 'review'], model: Shipment, column: 'reference', linkedType: 'shipment' },
  { actions: ['review'], model: Fixture, column: 'reference', linkedType: 'fixture' },
  { actions: ['referral_qualified'], model: Company, column: 'name', linkedType: 'referral' },
  { actions: ['redemption'], model: Redemption, column: 'name', linkedType: 'redemption' },
];

const NO_SUBJECT = { subject: null, linkedType: null, linkedId: null };

/** Maps each entry's id to the id of its subject, which for a review is the reviewed record. */
async function findSubjectIds(entries) {
  const reviewIds = entries.filter(({ action }) => action === 'review').map(({ record }) => record);
  const reviews = await Review.findAll({ where: { id: reviewIds }, attributes: ['id', 'recordId'], raw: true });
  const reviewedIds = new Map(reviews.map(({ id, recordId }) => [id, recordId]));
  return new Map(entries.map(({ id, record }) => [id, reviewedIds.get(record) ?? record.split(':')[0]]));
}

async function withSubjects(entries) {
  const subjectIds = await findSubjectIds(entries);
  const subjects = new Map();
  for (const { actions, model, column, linkedType } of SUBJECTS) {
    const ids = entries.filter(({ action }) => actions.includes(action)).map(({ id }) => subjectIds.get(id));
    if (ids.length === 0) continue;
    for (const row of await model.findAll({ where: { id: ids }, attributes: ['id', column], raw: true })) {
      subjects.set(row.id, { subject: row[column], linkedType, linkedId: row.id });
    }
  }
  return entries.map((entry) => {
    const { id, userId, action, points, at, takenBackAt } = entry;
    return { id, userId, action, points, at, takenBackAt, ...(subjects.get(subjectIds.get(id)) ?? NO_SUBJECT) };
  });
}

export async function listPoints({ userId }, query) {
  const options = { where: { userId }, order: ['at', 'id'].map((column) => [column, 'DESC']) };
  return { ...(await findRowPage(PointsEntry, query, options, withSubjects)), balance: await pointsBalance(userId) };
}

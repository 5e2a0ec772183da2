import { portName } from '#domain/ports.js';
import { presentParty } from '#features/accounts/presenter.js';
import { AUTHOR, presentReview } from '#features/reviews/presenter.js';
import { Company, SupplyPort } from '#models/accounts.js';
import { Review } from '#models/reviews.js';
import { notFound } from '#platform/errors.js';
import { findRowPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { deliveryRecord, shipmentRecord } from './trackRecord.js';

async function findCompany(id) {
  const company = await Company.findByPk(id);
  if (!company) throw notFound('company');
  return company;
}

async function portsOf({ id, roles }) {
  if (!roles.includes('supplier')) return [];
  const ports = await SupplyPort.findAll({ where: { companyId: id }, order: ['position'], raw: true });
  return ports.map(({ port }) => ({ code: port, name: portName(port) }));
}

const canRequestQuote = (actor, { id, roles, closedAt, suspendedAt }) =>
  roles.includes('supplier') && !closedAt && !suspendedAt && actor.roles.includes('owner') && actor.companyId !== id;

export async function readCompanyPage(actor, id) {
  const company = await findCompany(id);
  const groups = await Review.count({ where: { toCompanyId: id }, group: ['stars'] });
  return {
    ...presentParty(company),
    roles: company.roles,
    actions: canRequestQuote(actor, company) ? ['requestQuote'] : [],
    createdAt: company.createdAt,
    starCounts: Object.fromEntries(groups.map(({ stars, count }) => [stars, count])),
    ports: await portsOf(company),
    deliveries: await deliveryRecord(id),
    shipments: await shipmentRecord(id),
  };
}

export async function listCompanyReviews(actor, id, page) {
  await findCompany(id);
  return findRowPage(Review, page, { where: { toCompanyId: id }, include: AUTHOR, order: NEWEST_FIRST }, (reviews) =>
    reviews.map((review) => presentReview(review, actor)),
  );
}

import { literal, Op } from 'sequelize';
import { presentParty } from '#features/accounts/presenter.js';
import { fixtureParties } from '#features/charter/market.js';
import { shipmentParties } from '#features/freight/market.js';
import { tradedBy } from '#features/orders/policy.js';
import { Company, User } from '#models/accounts.js';
import { Fixture } from '#models/charter.js';
import { Vessel } from '#models/fleet.js';
import { Shipment } from '#models/freight.js';
import { Order } from '#models/orders.js';
import { containsWords } from '#platform/database/textSearch.js';
import { notFound } from '#platform/errors.js';
import { findRowPage } from '#platform/http/paging.js';

const IS_SET = { [Op.ne]: null };
const STANDINGS = {
  active: { closedAt: null, suspendedAt: null },
  suspended: { closedAt: null, suspendedAt: IS_SET },
  closed: { closedAt: IS_SET },
};

function standingOf({ closedAt, suspendedAt }) {
  if (closedAt) return 'closed';
  return suspendedAt ? 'suspended' : 'active';
}

const presentCompany = (company) => ({
  ...presentParty(company),
  roles: company.roles,
  status: standingOf(company),
  createdAt: company.createdAt,
});

async function matching(text) {
  const user = text?.includes('@') && (await User.findOne({ where: { email: text.toLowerCase() } }));
  return user ? { id: user.companyId } : containsWords(['name', 'email', 'taxNumber'], text);
}

export async function lookUpCompanies({ q, status, ...page }) {
  const options = { where: { ...(await matching(q)), ...STANDINGS[status] }, order: [literal('lower(name)'), 'id'] };
  return findRowPage(Company, page, options, (companies) => companies.map(presentCompany));
}

/** Who a company is and how much it trades, but never with whom or at what price. */
export async function readCompanyForStaff(companyId) {
  const company = await Company.findByPk(companyId);
  if (!company) throw notFound('company');
  const { email, phone, address, taxNumber } = company;
  return {
    ...presentCompany(company),
    ...{ email, phone, address, taxNumber },
    users: await User.findAll({
      where: { companyId },
      attributes: ['id', 'name', 'email', 'phone', 'companyRole'],
      order: ['companyRole', 'name'],
      raw: true,
    }),
    counts: {
      vessels: await Vessel.count({ where: { companyId, deletedAt: null } }),
      orders: await Order.count({ where: tradedBy({ companyId }) }),
      shipments: await Shipment.count({ where: shipmentParties.involving(companyId) }),
      fixtures: await Fixture.count({ where: fixtureParties.involving(companyId) }),
    },
  };
}

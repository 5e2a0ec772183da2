import { literal, Op } from 'sequelize';
import { findOperator } from '#features/operator/queries.js';
import { pointsBalance } from '#features/points/points.js';
import { Company, SupplyPort, User } from '#models/accounts.js';
import { sql } from '#platform/database/sql.js';
import { OperatorError } from '#platform/OperatorError.js';
import { findRow, findRows } from '#platform/database/plainRows.js';
import { settings } from '#platform/settings.js';
import { presentCompany, presentUser } from './presenter.js';

/** A condition on companies: those that have `role` and can trade. */
export const tradingAs = (role) => ({
  closedAt: null,
  suspendedAt: null,
  [Op.and]: sql`CAST(roles AS TEXT) LIKE ('%' || ${role} || '%')`,
});

/** A condition on a column of company ids. */
export const NOT_SUSPENDED = { [Op.notIn]: literal('(SELECT id FROM companies WHERE "suspendedAt" IS NOT NULL)') };

export async function readCompany(id) {
  const company = await findRow(Company, { where: { id } });
  company.supplyPorts = await findRows(SupplyPort, {
    where: { companyId: id },
    attributes: ['port'],
    order: ['position'],
  });
  return presentCompany(company);
}

export const readUser = async (id) => presentUser(await findRow(User, { where: { id } }));

export const readMe = async ({ userId, companyId }) => ({
  user: await readUser(userId),
  company: companyId && (await readCompany(companyId)),
  points: await pointsBalance(userId),
});

/** Whom to ask for help with signing in, or null until staff have given a way to reach them. */
export async function readSupportContact() {
  const { name, email, phone } = await findOperator();
  const ways = [email, phone].filter(Boolean).join(', ');
  return ways ? `${name} (${ways})` : null;
}

export const readSignInOptions = async () => ({
  providers: settings.signInProviders.map(({ id, name }) => ({ id, name })),
  sendsMail: Boolean(settings.smtpUrl),
  supportContact: await readSupportContact(),
});

export async function findUserForOperator(email) {
  const user = await User.findOne({ where: { email: email.trim().toLowerCase() }, include: 'company' });
  if (!user) throw new OperatorError(`No account has the address ${email}. Sign up in the app first.`);
  return user;
}

import { cast, col, Op, where } from 'sequelize';
import { pointsBalance } from '#features/points/points.js';
import { Company, User } from '#models/accounts.js';
import { presentCompany, presentUser } from './presenter.js';

/** A condition on companies: those that have `role` and can trade. */
export const tradingAs = (role) => ({
  closedAt: null,
  suspendedAt: null,
  roles: where(cast(col('roles'), 'TEXT'), Op.like, `%${role}%`),
});

export const readCompany = async (id) =>
  presentCompany(
    await Company.findByPk(id, { include: { association: 'supplyPorts', separate: true, order: ['position'] } }),
  );

export const readMe = async ({ userId, companyId }) => ({
  user: presentUser(await User.findByPk(userId)),
  company: companyId && (await readCompany(companyId)),
  points: await pointsBalance(userId),
});

import { Company, User } from '#models/accounts.js';

/** Whom to call about a deal: the user who struck it, or their company's own address once they have left. */
export async function readContact(companyId, userId) {
  const company = await Company.findByPk(companyId, { attributes: ['email', 'phone', 'address'] });
  const user = await User.findOne({ where: { id: userId, companyId, deletedAt: null } });
  return {
    name: user?.name ?? null,
    email: user?.email ?? company.email,
    phone: user?.phone ?? company.phone,
    address: company.address,
  };
}

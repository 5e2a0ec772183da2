import { Company } from '#models/accounts.js';
import { joinCompany } from './joinCompany.js';

export async function foundCompany(userId, details) {
  const company = await Company.create(details);
  await joinCompany(userId, { companyId: company.id, companyRole: 'admin' });
  return company;
}

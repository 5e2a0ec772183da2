import { foundCompany } from '#features/accounts/commands/foundCompany.js';
import { joinByReferral } from '#features/referrals/commands/joinByReferral.js';

export async function setUpCompany({ userId }, { referralCode, ...details }) {
  const company = await foundCompany(userId, details);
  if (referralCode) await joinByReferral(userId, company.id, referralCode);
  return company;
}

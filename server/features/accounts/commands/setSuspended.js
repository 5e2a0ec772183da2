import { Company } from '#models/accounts.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { conflict, notFound } from '#platform/errors.js';

/** A suspended company's users can still sign in, read their records and write to support. */
export async function setSuspended(companyId, isSuspended) {
  const company = await Company.findByPk(companyId, { lock: ROW_LOCK });
  if (!company) throw notFound('company');
  if (company.closedAt) throw conflict('This company has left Hawser.');
  if (Boolean(company.suspendedAt) === isSuspended) {
    throw conflict(`This company is ${isSuspended ? 'already' : 'not'} suspended.`);
  }
  await company.update({ suspendedAt: isSuspended ? new Date() : null });
}

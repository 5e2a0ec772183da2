import { Op } from 'sequelize';
import { findInvoices } from '#features/orders/papers.js';
import { notFound } from '#platform/errors.js';

export async function findInvoice({ companyId }, id) {
  const [invoice] = await findInvoices({ id, [Op.or]: [{ buyerId: companyId }, { supplierId: companyId }] });
  if (!invoice) throw notFound('invoice');
  return invoice;
}

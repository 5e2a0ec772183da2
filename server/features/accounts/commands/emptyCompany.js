import { SupplyPort } from '#models/accounts.js';

export async function emptyCompany(company) {
  await SupplyPort.destroy({ where: { companyId: company.id } });
  await company.update({
    name: 'Former company',
    email: null,
    phone: null,
    address: null,
    taxNumber: null,
    bankDetails: null,
    closedAt: new Date(),
  });
}

/** A small firm often gives a person's own address or number as the company's. */
export async function dropCompanyContacts(company, personal) {
  for (const field of ['email', 'phone']) if (personal[field].includes(company[field])) company.set(field, null);
  await company.save();
}

import { photoFile } from './files.js';
import { inDays } from './supply.js';

export const BANK_DETAILS = 'Example Bank, Oslo\nIBAN NO00 0000 0000 000';

export const putBannersOnSale = (staff, fields) =>
  staff.patch('/staff/operator', { bankDetails: BANK_DETAILS, currency: 'USD', bannerDayPrice: '12.50', ...fields });

export const runningFor = (from, to) => ({ startDate: inDays(from), endDate: inDays(to) });

export const bannerFields = (fields) => ({
  headline: 'Launch service to all anchorages',
  targetType: 'port',
  target: 'SGSIN',
  ...runningFor(0, 6),
  ...fields,
});

export const createBanner = async (supplier, fields) =>
  supplier.upload('/banners', await photoFile(), bannerFields(fields));

export const payFor = (supplier, { id, version }) => supplier.post(`/banners/${id}/pay`, { version });

export const decide = (staff, decision, { id, version }, reason) =>
  staff.post(`/staff/banners/${id}/${decision}`, { version, reason });

/** Paid by bank transfer, and in review. */
export const createPaidBanner = async (supplier, staff, fields) =>
  decide(staff, 'confirm-payment', await payFor(supplier, await createBanner(supplier, fields)));

export const createLiveBanner = async (supplier, staff, fields) =>
  decide(staff, 'approve', await createPaidBanner(supplier, staff, fields));

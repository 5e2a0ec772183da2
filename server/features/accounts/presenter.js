import { countryName } from '#domain/countries.js';
import { settings } from '#platform/settings.js';

/** A user as they see themselves. */
export const presentUser = (user) => ({
  id: user.id,
  name: user.name,
  email: user.email,
  emailConfirmed: Boolean(user.emailConfirmedAt),
  canConfirmEmail: !user.emailConfirmedAt && Boolean(settings.smtpUrl),
  phone: user.phone,
  hasPassword: Boolean(user.passwordHash),
  staff: user.staff,
  companyId: user.companyId,
  companyRole: user.companyRole,
  vesselId: user.vesselId,
  pushToken: user.pushToken,
  mutedKinds: user.mutedKinds,
});

/** The `include` that loads what `presentParty` needs, and no more. */
export const party = (association) => ({
  association,
  attributes: ['id', 'name', 'countryCode', 'ratingStars', 'ratingCount'],
});

/** A company as others in the marketplace see it. */
export const presentParty = ({ id, name, countryCode, ratingStars, ratingCount }) => ({
  id,
  name,
  countryName: countryName(countryCode),
  ratingAvg: ratingCount > 0 ? Math.round((ratingStars * 100) / ratingCount) / 100 : null,
  ratingCount,
});

const eachRate = (rates, field) =>
  Object.fromEntries(Object.entries(rates).map(([currency, rate]) => [currency, rate[field]]));

/** A company as its own users see it. Needs its `supplyPorts`. */
export const presentCompany = (company) =>
  Object.assign(presentParty(company), {
    countryCode: company.countryCode,
    roles: company.roles,
    currency: company.currency,
    timeZone: company.timeZone,
    supplyPorts: company.supplyPorts.map(({ port }) => port),
    rates: eachRate(company.rates, 'rate'),
    ratesSetOn: eachRate(company.rates, 'setOn'),
    quotesFreight: company.quotesFreight,
    email: company.email,
    phone: company.phone,
    address: company.address,
    taxNumber: company.taxNumber,
    bankDetails: company.bankDetails,
    paymentDays: company.paymentDays,
    suspended: company.suspendedAt !== null,
    createdAt: company.createdAt,
  });

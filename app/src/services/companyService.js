import { t } from 'i18next';
import { todayIn } from '#domain/days.js';

const change = ({ id }, body, label, preview = body) => ({
  method: 'PATCH',
  path: '/company',
  body,
  record: { type: 'company', id },
  preview,
  label: t(`profile:outbox.${label}`),
});

function withRates(company, changes) {
  const rates = Object.entries({ ...company.rates, ...changes }).filter(([, rate]) => rate);
  const setOn = (currency) => (changes[currency] ? todayIn(company.timeZone) : company.ratesSetOn[currency]);
  return {
    rates: Object.fromEntries(rates),
    ratesSetOn: Object.fromEntries(rates.map(([currency]) => [currency, setOn(currency)])),
  };
}

export const companyService = {
  listTimeZones: () => ({ path: '/time-zones', isSteady: true }),
  changeDetails: (company, details) => ({
    ...change(company, details, 'company', { ...details, ...(details.currency && { rates: {}, ratesSetOn: {} }) }),
    edit: { screen: 'CompanyDetails' },
  }),
  setSupplyPorts: (company, supplyPorts) => change(company, { supplyPorts }, 'ports'),
  setRates: (company, rates) => change(company, { rates }, 'rates', withRates(company, rates)),
};

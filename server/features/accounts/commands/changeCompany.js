import { todayIn } from '#domain/days.js';
import { formatRate, parseRate } from '#domain/money.js';
import { Company, SupplyPort } from '#models/accounts.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { forbidden, invalidField } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';

function withRates(company, changes) {
  // A rate says what a currency is worth in the company's own, so it means nothing once that changes.
  const rates = company.changed('currency') ? {} : { ...company.rates };
  for (const [currency, rate] of Object.entries(changes)) {
    if (rate === null) delete rates[currency];
    else if (currency !== company.currency)
      rates[currency] = { rate: formatRate(parseRate(rate)), setOn: todayIn(company.timeZone) };
    else if (rate !== '1')
      throw invalidField(`rates.${currency}`, `${currency} is your own currency, so its rate is 1.`);
  }
  return rates;
}

async function setSupplyPorts(companyId, ports) {
  await SupplyPort.destroy({ where: { companyId } });
  await SupplyPort.bulkCreate([...new Set(ports)].map((port, position) => ({ companyId, port, position })));
}

/** Rates and supply ports are part of trading, so any member may set them. The rest is for an admin. */
export async function changeCompany(actor, { rates = {}, supplyPorts, ...details }) {
  const company = await Company.findByPk(actor.companyId, { lock: ROW_LOCK });
  if (company.set(details).changed() && actor.companyRole !== 'admin') {
    throw forbidden('Only an admin can change your company’s details.');
  }
  await company.set({ rates: withRates(company, rates) }).save();
  if (supplyPorts) await setSupplyPorts(company.id, supplyPorts);
  await announceChange({ companyIds: [company.id] }, 'company', company.id);
}

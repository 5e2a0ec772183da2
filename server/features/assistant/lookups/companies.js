import { countOf } from '#domain/countOf.js';
import { displayDay, todayIn } from '#domain/days.js';
import { foldText } from '#domain/foldText.js';
import { LIMITS } from '#domain/limits.js';
import { portName, searchPorts } from '#domain/ports.js';
import { Company } from '#models/accounts.js';
import { containsWords } from '#platform/database/textSearch.js';
import { anyColleague } from '#platform/http/policies.js';
import { readRoute } from './api.js';
import { formatRating, joinLimited, joinPhrases, joinSentences, MAX_ROWS } from './format.js';

export const profile = {
  description: 'The user’s own account and company settings: role, currency, exchange rates, time zone, supply ports.',
  async run(actor) {
    anyColleague.enforce(actor);
    const { user, company } = await readRoute(actor, '/me');
    const rates = Object.entries(company.rates ?? {}).map(
      ([currency, rate]) => `1 ${currency} = ${rate} ${company.currency}`,
    );
    return {
      source: 'records',
      text: joinSentences(
        `You are ${user.name} (${user.email}), ${user.companyRole} at ${company.name} (${company.roles.join(', ')}), ${company.countryName}`,
        `Your currency is ${company.currency} and your time zone ${company.timeZone}`,
        !actor.isCrew &&
          (rates.length > 0 ? `Your own exchange rates: ${joinLimited(rates)}` : 'You have set no exchange rates'),
        company.supplyPorts?.length > 0 && `Supply ports: ${joinLimited(company.supplyPorts.map(portName))}`,
      ),
      links: [{ screen: 'Profile' }],
    };
  },
};

// Names are left out: an answer is stored, and would keep a name after its user has deleted the account.
export const colleagues = {
  description: 'How many users the company has in each role.',
  async run(actor) {
    const { items, total } = await readRoute(actor, '/company/users', { pageSize: LIMITS.pageSize });
    const roles = items.map(({ companyRole, vesselName }) =>
      joinPhrases(companyRole, vesselName && `of ${vesselName}`),
    );
    const counts = [...new Set(roles)].map((role) => `${role}: ${roles.filter((other) => other === role).length}`);
    return {
      source: 'records',
      text: `Your company has ${countOf(total, 'user')} (${joinLimited(counts)}). Their names are under Colleagues.`,
      links: [{ screen: 'Colleagues' }],
    };
  },
};

export const suppliers = {
  description: 'For a buyer: the suppliers on Hawser, best rated first. Give a port in `names` for those who serve it.',
  filterNames: ['names'],
  async run(actor, { names = [], keywords = [] }) {
    const portText = [...names, ...keywords].join(' ');
    const port = portText && searchPorts(portText).find(({ name }) => foldText(name).includes(foldText(portText)));
    const { items, total, atPortCount } = await readRoute(actor, '/suppliers', {
      port: port?.code,
      pageSize: MAX_ROWS,
    });
    return {
      source: 'records',
      text: port
        ? `Hawser has ${countOf(atPortCount, 'supplier')} for ${port.name}.`
        : `Hawser has ${countOf(total, 'supplier')}.`,
      rows: items
        .filter(({ servesPort }) => !port || servesPort)
        .map((supplier) => ({
          title: supplier.name,
          text: joinSentences(supplier.countryName, formatRating(supplier)),
          link: { screen: 'Company', params: { id: supplier.id } },
        })),
      unmatchedWords: port ? [] : [...names, ...keywords],
    };
  },
};

async function findCompanyIds(name) {
  const companies = await Company.findAll({
    where: containsWords(['name'], name),
    attributes: ['id'],
    order: ['name'],
    limit: 3,
    raw: true,
  });
  return companies.map(({ id }) => id);
}

export const ratings = {
  description:
    'The public page of the company in `names`, or of the user’s own: rating, track record and supply ports.',
  filterNames: ['names'],
  async run(actor, { names = [], keywords = [] }) {
    const ids = names.length > 0 ? await findCompanyIds(names[0]) : [actor.companyId];
    const rows = [];
    for (const id of ids) {
      const { name, countryName, deliveries, ports, ...rating } = await readRoute(actor, '/companies/:id', { id });
      const [review] = (await readRoute(actor, '/companies/:id/reviews', { id, pageSize: 1 })).items;
      const text = joinSentences(
        `${countryName}, ${formatRating(rating)}`,
        review &&
          `The latest review, of ${displayDay(todayIn(actor.timeZone, review.createdAt))}, gives ${countOf(review.stars, 'star')}`,
        deliveries?.count > 0 &&
          `Of ${countOf(deliveries.count, 'order')}, ${deliveries.onTimePercent}% came on time and ${deliveries.inFullPercent}% in full`,
        ports?.length > 0 && `Supplies at ${joinLimited(ports.map((port) => port.name))}`,
      );
      rows.push({ title: name, text, link: { screen: 'Company', params: { id } } });
    }
    return {
      source: 'records',
      text: rows.length > 0 ? 'This is from the company’s page.' : `I found no company called “${names[0]}”.`,
      rows,
      unmatchedWords: keywords,
    };
  },
};

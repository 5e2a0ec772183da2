import { quotesFreight } from '#features/freight/policy.js';

/** A company's roles, with `shipper` in place of a `forwarder` that does not quote freight. */
export const listTradeRoles = (company) =>
  company.roles.map((role) => (role === 'forwarder' && !company.quotesFreight ? 'shipper' : role));

/** The audiences that select a user's articles, look-ups and suggested questions. */
export async function listAudiences(actor) {
  if (!actor.companyId) return ['everyone'];
  if (actor.isCrew) return ['crew', 'everyone'];
  return [...listTradeRoles({ roles: actor.roles, quotesFreight: await quotesFreight(actor) }), 'office', 'everyone'];
}

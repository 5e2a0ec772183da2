import { quotesFreight } from '#features/freight/policy.js';
import { SupplyPort } from '#models/accounts.js';
import { CharterRequest } from '#models/charter.js';
import { Vessel } from '#models/fleet.js';
import { FreightQuote, FreightRequest } from '#models/freight.js';
import { Rfq } from '#models/rfqs.js';
import { findRow } from '#platform/database/plainRows.js';

const hasNo = async (model, where) => !(await findRow(model, { where, attributes: Object.keys(where) }));

/** For each role, what a newcomer should do next, or null once it has begun to trade. */
export const FIRST_STEPS = {
  async owner({ companyId }) {
    if (await hasNo(Vessel, { companyId, deletedAt: null })) return 'add_vessel';
    return (await hasNo(Rfq, { buyerCompanyId: companyId })) ? 'request_stores' : null;
  },
  crew: async ({ vesselId }) => ((await hasNo(Rfq, { vesselId })) ? 'draft_requisition' : null),
  supplier: async ({ companyId }) => ((await hasNo(SupplyPort, { companyId })) ? 'set_supply_ports' : null),
  async forwarder(actor) {
    const { companyId } = actor;
    const isNew =
      (await hasNo(FreightQuote, { bidderId: companyId })) && (await hasNo(FreightRequest, { shipperId: companyId }));
    if (!isNew) return null;
    return (await quotesFreight(actor)) ? 'quote_freight' : 'request_freight';
  },
  charterer: async ({ companyId }) =>
    (await hasNo(CharterRequest, { chartererId: companyId })) ? 'request_charter' : null,
};

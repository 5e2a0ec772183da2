// Signing for deliveries, and the steps of a dispute that touch an order.
import { freezeOrder, ruleOnOrder } from '#features/orders/commands/disputeOrder.js';
import { inTransaction } from '#platform/database/transaction.js';

export const SIGNATURE = 'M70 180L120 60L135 170L190 90L205 165L260 110L280 160L350 120L370 155L520 95M90 205L480 185';

/** `quantities` has one for each line of the order, or for its first few. */
export const receiptFields = (order, quantities, fields) => ({
  signerName: 'Chief Officer',
  signature: SIGNATURE,
  lines: quantities.map((qtyReceived, index) => ({ rfqLineId: order.lines[index].rfqLineId, qtyReceived })),
  ...fields,
});

export const signFor = (account, order, quantities, fields) =>
  account.post(`/orders/${order.id}/receipts`, receiptFields(order, quantities, fields));

export const actorOf = ({ user, company }) => ({ userId: user.id, companyId: company?.id });

export const freeze = (party, order) => inTransaction(() => freezeOrder(actorOf(party), order.id));

export const rule = (staff, order, outcome) => inTransaction(() => ruleOnOrder(actorOf(staff), order.id, { outcome }));

/** The statuses, lowest first, of calls that are made at the same instant. */
export const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

import { party } from '#features/accounts/presenter.js';
import { PORT_CALL_DETAILS, VESSEL_PARTICULARS } from '#features/fleet/presenter.js';
import { readTimeline } from '#features/timeline/timeline.js';
import { Order } from '#models/orders.js';
import { Rfq, RfqSupplier } from '#models/rfqs.js';
import { countByColumn } from '#platform/database/counted.js';
import { findRow, findRows } from '#platform/database/plainRows.js';
import { containsWords } from '#platform/database/textSearch.js';
import { invalidField } from '#platform/errors.js';
import { findRowPage, givenFilters, NEWEST_FIRST } from '#platform/http/paging.js';
import { invitationLinkOf, takesNewcomers } from './invitationLink.js';
import { findLinesWithOrders } from './lines.js';
import { findRfq, ownRfqs, rfqSide } from './policy.js';
import { presentRfqLine, presentRfqPortCall, presentRfqSummary, RFQ_PARTS } from './presenter.js';
import { readStandings } from './suppliers.js';
import { presentThread, readRfqThread } from './threads.js';

const SEARCHED = ['reference', 'title', 'buyerReference', 'vessel.name'];

export async function listRfqs(actor, { q, status, vesselId, ...page }) {
  const all = [ownRfqs(actor), givenFilters({ vesselId })];
  const options = {
    where: [...all, givenFilters({ status }), containsWords(SEARCHED, q)],
    // An empty `where` keeps the join in the count, which a search by the vessel's name needs.
    include: [{ required: false, where: q ? {} : undefined, ...VESSEL_PARTICULARS }, party('buyer')],
    order: NEWEST_FIRST,
  };
  const present = (rfqs) => rfqs.map((rfq) => presentRfqSummary(rfq, rfqSide(actor, rfq)));
  return {
    ...(await findRowPage(Rfq, page, options, present)),
    counts: await countByColumn(Rfq, all, 'status'),
  };
}

async function readOrders({ id, openLineCount, lineCount }) {
  if (openLineCount === lineCount) return [];
  const orders = await findRows(Order, {
    attributes: ['id', 'reference', 'status', 'lineCount'],
    where: { rfqId: id },
    include: party('supplier'),
    order: ['reference'],
  });
  return orders.map((order) => ({
    id: order.id,
    reference: order.reference,
    status: order.status,
    lineCount: order.lineCount,
    supplierName: order.supplier.name,
  }));
}

const readProgress = async (rfq) => ({
  orders: await readOrders(rfq),
  timeline: rfq.status === 'draft' ? [] : await readTimeline(rfq.id),
});

const PARTS_BY_SIDE = {
  crew: (_actor, rfq) => readProgress(rfq),

  async buyer(actor, rfq) {
    const suppliers = await readStandings(actor, rfq);
    return Object.assign(await readProgress(rfq), {
      suppliers,
      invitedSupplierIds: suppliers.filter(({ picked }) => picked).map(({ id }) => id),
      toldSupplierCount: rfq.toldSupplierCount,
      invitationLink: takesNewcomers(rfq) ? invitationLinkOf(rfq) : null,
    });
  },

  async supplier(actor, rfq) {
    const own = await findRow(RfqSupplier, { where: { rfqId: rfq.id, supplierId: actor.companyId } });
    const { invited = false, openedAt = null, declinedAt = null, declineReason = null, threadId } = own ?? {};
    return { invited, openedAt, declinedAt, declineReason, ...(await presentThread(actor, threadId)) };
  },
};

export async function readRfq(actor, id) {
  const rfq = await findRfq(actor, id, { include: [...RFQ_PARTS, PORT_CALL_DETAILS] });
  const side = rfqSide(actor, rfq);
  return Object.assign(presentRfqSummary(rfq, side), {
    portCall: presentRfqPortCall(rfq, side),
    lines: (await findLinesWithOrders(id)).map(presentRfqLine),
    ...(await PARTS_BY_SIDE[side](actor, rfq)),
  });
}

export async function readThreadOf(actor, id, { supplierId }) {
  const isBuyer = rfqSide(actor, await findRfq(actor, id)) === 'buyer';
  if (isBuyer && !supplierId) throw invalidField('supplierId', 'Name the supplier.');
  return readRfqThread(actor, id, isBuyer ? supplierId : actor.companyId);
}

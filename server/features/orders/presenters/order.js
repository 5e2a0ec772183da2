import { countryName } from '#domain/countries.js';
import { formatMoney, formatQuantity, formatUnitPrice } from '#domain/money.js';
import { isAtRisk, orderLife } from '#domain/orders.js';
import { portName } from '#domain/ports.js';
import { party, presentParty } from '#features/accounts/presenter.js';
import {
  PORT_CALL_DETAILS,
  presentPortCall,
  presentVesselParticulars,
  VESSEL_PARTICULARS,
} from '#features/fleet/presenter.js';
import { presentTotals } from '#features/quotes/totals.js';

/** The `include` that `presentOrderSummary` needs. */
export const ORDER_PARTS = [
  VESSEL_PARTICULARS,
  PORT_CALL_DETAILS,
  party('buyer'),
  party('supplier'),
  { association: 'rfq', attributes: ['reference', 'title', 'buyerReference', 'requiredBy', 'timeZone'] },
];

/** A company as an order or an invoice is addressed to it. */
export const presentAddressee = ({ id, name, address, countryCode, taxNumber }) => ({
  id,
  name,
  address,
  countryName: countryName(countryCode),
  taxNumber,
});

/** A supplier learns where the ship lies, and who her agent is, only while its order is live. */
const presentCall = ({ portCall, cancelledAt }, side) =>
  portCall && !(side === 'supplier' && cancelledAt) ? presentPortCall(portCall) : null;

export const presentOrderSummary = (order, side) => ({
  id: order.id,
  reference: order.reference,
  status: order.status,
  rfqId: order.rfqId,
  rfqReference: order.rfq.reference,
  title: order.rfq.title,
  buyerReference: order.rfq.buyerReference,
  quoteId: order.quoteId,
  buyerId: order.buyerId,
  buyer: presentParty(order.buyer),
  supplierId: order.supplierId,
  supplier: presentParty(order.supplier),
  vesselId: order.vesselId,
  vessel: presentVesselParticulars(order.vessel),
  port: order.port,
  portName: portName(order.port),
  portCall: presentCall(order, side),
  requiredBy: order.rfq.requiredBy,
  timeZone: order.rfq.timeZone,
  expectedOn: order.expectedOn,
  deliveredOn: order.deliveredOn,
  atRisk: isAtRisk(order, order.portCall),
  lineCount: order.lineCount,
  linesDelivered: order.linesDelivered,
  noteCount: order.noteCount,
  unsignedNoteCount: order.unsignedNoteCount,
  invoiceCount: order.invoiceCount,
  closedShortAt: order.closedShortAt,
  cancelledAt: order.cancelledAt,
  createdAt: order.createdAt,
  side,
  actions: orderLife.actions(side, order),
  ...(side !== 'crew' && { deliveryTerms: order.deliveryTerms, ...presentTotals(order) }),
});

/** What an order's line is, for each paper that names it. */
export const presentItem = (line) => ({
  rfqLineId: line.rfqLineId,
  lineNumber: line.position + 1,
  itemCode: line.itemCode,
  name: line.name,
  description: line.description,
  unit: line.unit,
  remark: line.remark,
  substitute: line.substitute,
});

/** Without a `currency`, as for crew, the line has no prices and no `supplierNote`, which may name one. */
export const presentOrderLine = (line, currency) =>
  Object.assign(presentItem(line), {
    qty: formatQuantity(line.qty),
    qtyOffered: formatQuantity(line.qtyOffered),
    qtyOrdered: formatQuantity(line.qtyOrdered),
    qtyDelivered: formatQuantity(line.qtyDelivered),
    unitPrice: currency && formatUnitPrice(line.unitPrice, currency),
    amount: currency && formatMoney(line.amount, currency),
    supplierNote: currency && line.supplierNote,
  });

import { formatQuantity } from '#domain/money.js';
import { portName } from '#domain/ports.js';
import { rfqLife } from '#domain/rfqs.js';
import { party, presentParty } from '#features/accounts/presenter.js';
import { presentCallSchedule, presentVesselParticulars, VESSEL_PARTICULARS } from '#features/fleet/presenter.js';

/** The `include` that `presentRfqSummary` needs. */
export const RFQ_PARTS = [VESSEL_PARTICULARS, party('buyer')];

export const presentRfqSummary = (rfq, side) => ({
  id: rfq.id,
  reference: rfq.reference,
  status: rfq.status,
  title: rfq.title,
  buyerReference: rfq.buyerReference,
  buyerCompanyId: rfq.buyerCompanyId,
  buyer: presentParty(rfq.buyer),
  vesselId: rfq.vesselId,
  vessel: rfq.vessel && presentVesselParticulars(rfq.vessel),
  port: rfq.port,
  portName: rfq.port && portName(rfq.port),
  requiredBy: rfq.requiredBy,
  quoteBy: rfq.quoteBy,
  timeZone: rfq.timeZone,
  openToAll: rfq.openToAll,
  lineCount: rfq.lineCount,
  openLineCount: rfq.openLineCount,
  sentAt: rfq.sentAt,
  side,
  actions: rfqLife.actions(side, rfq),
  ...(side !== 'supplier' && {
    version: rfq.version,
    portCallId: rfq.portCallId,
    quoteCount: rfq.quoteCount,
    handedOverAt: rfq.handedOverAt,
    updatedAt: rfq.updatedAt,
  }),
});

/** The schedule of `rfq.portCall`, or null. A supplier gets it only while the request accepts quotes. */
export function presentRfqPortCall(rfq, side) {
  const isVisible = side !== 'supplier' || !rfqLife.refusal('quote', side, rfq);
  return rfq.portCall && isVisible ? presentCallSchedule(rfq.portCall) : null;
}

export const presentRfqLine = ({ id, itemCode, name, description, qty, unit, remark, ordered, carriedOver }) => ({
  id,
  itemCode,
  name,
  description,
  qty: qty && formatQuantity(qty),
  unit,
  remark,
  ordered,
  carriedOver,
});

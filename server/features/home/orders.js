import { addDays, todayIn } from '#domain/days.js';
import { OPEN_ORDER_STATUSES, UNDER_WAY } from '#domain/orders.js';
import { portName } from '#domain/ports.js';
import { AT_RISK_SQL } from '#features/orders/atRisk.js';
import { Invoice } from '#models/invoices.js';
import { Order } from '#models/orders.js';
import { selectRows } from '#platform/database/connection.js';
import { countEach } from '#platform/database/counted.js';
import { asOne, MOST_NAMED } from './needs.js';

const statusIn = (statuses) => `orders.status IN ('${statuses.join("', '")}')`;
const UNDER_WAY_SQL = statusIn(UNDER_WAY);

/** For each side, what an order can need of it. The first that holds is the order's one need. */
const needsOn = (today) => ({
  buyer: {
    order_at_risk: AT_RISK_SQL,
    order_short: `${UNDER_WAY_SQL} AND "noteCount" > 0 AND "expectedOn" <= '${today}'`,
    order_late: `${UNDER_WAY_SQL} AND "expectedOn" < '${today}'`,
    // The buyer may have decided to do without, so this one lapses.
    shortfall_to_carry: `status <> 'disputed' AND "carryOverRfqId" IS NULL AND "closedShortAt" > '${addDays(today, -7)}'`,
  },
  crew: {
    order_at_risk: AT_RISK_SQL,
    delivery_to_sign: '"unsignedNoteCount" > 0',
    order_arriving: `${UNDER_WAY_SQL} AND "expectedOn" = '${today}'`,
  },
  supplier: {
    order_at_risk: AT_RISK_SQL,
    order_to_confirm: "status = 'placed'",
    order_to_deliver: `${UNDER_WAY_SQL} AND "expectedOn" <= '${today}'`,
    order_to_invoice: `status <> 'disputed' AND "invoiceCount" < "noteCount"`,
  },
});

const OWN_COLUMN = { buyer: 'buyerId', crew: 'vesselId', supplier: 'supplierId' };

function needsSql(side, today) {
  const cases = Object.entries(needsOn(today)[side]).map(([type, condition]) => `WHEN ${condition} THEN '${type}'`);
  return `
    WITH flagged AS MATERIALIZED (
      SELECT id, "expectedOn", CASE ${cases.join(' ')} END AS type
      FROM orders WHERE "${OWN_COLUMN[side]}" = $ownId AND ${statusIn(OPEN_ORDER_STATUSES)}
    ), totals AS (SELECT type, COUNT(*) AS total FROM flagged WHERE type IS NOT NULL GROUP BY type)
    SELECT t.type, t.total, o.id AS "linkedId", o.reference, o.port, o."expectedOn", v.name AS "vesselName",
      other.name AS "companyName", c.port AS "callPort", c.etd,
      (SELECT COUNT(*) FROM order_lines l WHERE l."orderId" = o.id AND l."qtyDelivered" < l."qtyOrdered") AS count
    FROM totals t LEFT JOIN flagged f ON t.total <= ${MOST_NAMED} AND f.type = t.type
    LEFT JOIN orders o ON o.id = f.id LEFT JOIN vessels v ON v.id = o."vesselId" LEFT JOIN port_calls c ON c.id = o."portCallId"
    LEFT JOIN companies other ON other.id = o."${side === 'supplier' ? 'buyerId' : 'supplierId'}"
    ORDER BY o."expectedOn", o.reference`;
}

const presentNeed = ({ port, callPort, ...need }) => ({
  ...need,
  linkedType: 'order',
  portName: port && portName(port),
  newPortName: callPort && callPort !== port ? portName(callPort) : null,
});

export async function summariseOrders(actor, side) {
  const today = todayIn(actor.timeZone);
  const ownId = side === 'crew' ? actor.vesselId : actor.companyId;
  return {
    counts: await countEach(
      Order,
      { [OWN_COLUMN[side]]: ownId, status: OPEN_ORDER_STATUSES },
      { orders: 'TRUE', ordersDueSoon: `${UNDER_WAY_SQL} AND "expectedOn" <= '${addDays(today, 7)}'` },
    ),
    needs: (await selectRows(needsSql(side, today), { ownId })).map(presentNeed),
  };
}

export async function summariseInvoices({ companyId, timeZone }, side) {
  const today = todayIn(timeZone);
  const isOverdue = `"dueOn" < '${today}'`;
  const { unanswered, dueSoon, reported, ...counts } = await countEach(
    Invoice,
    { [OWN_COLUMN[side]]: companyId, status: 'issued' },
    {
      invoices: 'TRUE',
      invoicesOverdue: isOverdue,
      unanswered: `${isOverdue} AND "paymentSentOn" IS NULL`,
      dueSoon: `"dueOn" BETWEEN '${today}' AND '${addDays(today, 7)}' AND "paymentSentOn" IS NULL`,
      reported: '"paymentSentOn" IS NOT NULL',
    },
  );
  if (side === 'buyer') {
    return { counts, needs: [...asOne('invoice_to_pay', unanswered), ...asOne('invoice_due_soon', dueSoon)] };
  }
  return { counts, needs: [...asOne('invoice_to_chase', unanswered), ...asOne('payment_to_confirm', reported)] };
}

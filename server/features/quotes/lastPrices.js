import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Op } from 'sequelize';
import { todayIn } from '#domain/days.js';
import { formatUnitPrice } from '#domain/money.js';
import { findRfqLines } from '#features/rfqs/lines.js';
import { findRfq, rfqSide } from '#features/rfqs/policy.js';
import { Order } from '#models/orders.js';
import { Quote } from '#models/quotes.js';
import { selectRows } from '#platform/database/connection.js';

const DOCUMENTS_SEARCHED = 500;
const SLOTS = Array.from({ length: 25 }, (_, index) => `document${String(index).padStart(2, '0')}`);
const AMONG_DOCUMENTS = `IN (${SLOTS.map((slot) => `$${slot}`).join(', ')})`;
const IS_REQUESTED = `(item."itemCode" IN (SELECT "itemCode" FROM rfq_lines WHERE "rfqId" = $rfqId)
  OR lower(item.description) IN (SELECT lower(description) FROM rfq_lines WHERE "rfqId" = $rfqId))`;

const HISTORIES = {
  buyer: {
    model: Order,
    of: (companyId) => ({ buyerId: companyId, cancelledAt: null }),
    linesQuery: `
      SELECT item."orderId" AS "documentId", item."itemCode", item.description, item.unit, item."unitPrice"
      FROM order_lines item WHERE item."orderId" ${AMONG_DOCUMENTS} AND item.substitute IS NULL AND ${IS_REQUESTED}`,
  },
  supplier: {
    model: Quote,
    of: (companyId) => ({ supplierCompanyId: companyId, status: { [Op.ne]: 'withdrawn' } }),
    linesQuery: `
      SELECT l."quoteId" AS "documentId", item."itemCode", item.description, item.unit, l."unitPrice"
      FROM quote_lines l JOIN rfq_lines item ON item.id = l."rfqLineId"
      WHERE l."quoteId" ${AMONG_DOCUMENTS} AND l.available AND l.substitute IS NULL AND ${IS_REQUESTED}`,
  },
};

/** An item is known by its code, else by its description, and only in the same unit. */
const keysOf = ({ itemCode, description, unit }) => [
  ...(itemCode ? [`${unit}\ncode ${itemCode}`] : []),
  `${unit}\ntext ${description.toLowerCase()}`,
];

/** The prices in `documents`, which come newest first, by the keys of their items. */
async function findNewestPrices(documents, linesQuery, rfqId) {
  const ages = new Map(documents.map(({ id }, age) => [id, age]));
  const prices = new Map();
  for (let start = 0; start < documents.length; start += SLOTS.length) {
    const ids = Object.fromEntries(SLOTS.map((slot, index) => [slot, documents[start + index]?.id ?? null]));
    for (const row of await selectRows(linesQuery, { rfqId, ...ids })) {
      const age = ages.get(row.documentId);
      for (const key of keysOf(row)) {
        if (age < (prices.get(key)?.age ?? Infinity)) prices.set(key, { age, unitPrice: BigInt(row.unitPrice) });
      }
    }
    await yieldToEventLoop();
  }
  return prices;
}

/** For a request's lines, what the buyer last paid, or what the supplier last quoted. */
export async function listLastPrices(actor, rfqId, { currency }) {
  const { model, of, linesQuery } = HISTORIES[rfqSide(actor, await findRfq(actor, rfqId))];
  const documents = await model.findAll({
    where: { ...of(actor.companyId), rfqId: { [Op.ne]: rfqId }, ...(currency && { currency }) },
    attributes: ['id', 'currency', 'createdAt'],
    order: [['createdAt', 'DESC']],
    limit: DOCUMENTS_SEARCHED,
  });
  const prices = await findNewestPrices(documents, linesQuery, rfqId);

  const items = (await findRfqLines(rfqId)).flatMap((line) => {
    const price = prices.get(keysOf(line).find((key) => prices.has(key)));
    if (!price) return [];
    const document = documents[price.age];
    return {
      rfqLineId: line.id,
      unitPrice: formatUnitPrice(price.unitPrice, document.currency),
      currency: document.currency,
      day: todayIn(actor.timeZone, document.createdAt),
    };
  });
  return { items };
}

import { literal, Op } from 'sequelize';
import { party, presentParty } from '#features/accounts/presenter.js';
import { tradingAs } from '#features/accounts/queries.js';
import { unreadCounts } from '#features/threads/queries.js';
import { Company } from '#models/accounts.js';
import { Quote } from '#models/quotes.js';
import { RfqSupplier } from '#models/rfqs.js';
import { findRows } from '#platform/database/plainRows.js';
import { sql } from '#platform/database/sql.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findRowPage } from '#platform/http/paging.js';

const otherSuppliers = (buyerId) => ({ ...tradingAs('supplier'), id: { [Op.ne]: buyerId } });

const serves = (port) =>
  sql`EXISTS (SELECT 1 FROM supply_ports p WHERE p."companyId" = companies.id AND p.port = ${port ?? ''})`;

// Three imagined reviews of four stars, so that one of five does not outrank a hundred of 4.8.
const STEADY_RATING = literal('("ratingStars" + 12.0) / ("ratingCount" + 3)');

export async function findSupplierIdsAtPort(buyerId, port) {
  const where = [otherSuppliers(buyerId), serves(port)];
  return (await findRows(Company, { attributes: ['id'], where })).map(({ id }) => id);
}

/** Whom a buyer can invite: those who serve the port first, then the best rated. */
export async function listSuppliers({ companyId }, { q, port, ...page }) {
  const atPort = new Set(port ? await findSupplierIdsAtPort(companyId, port) : []);
  const options = {
    where: [otherSuppliers(companyId), containsWords(['name'], q)],
    order: [[serves(port), 'DESC'], [STEADY_RATING, 'DESC'], 'name', 'id'],
  };
  const present = (company) => ({ ...presentParty(company), servesPort: atPort.has(company.id) });
  return {
    ...(await findRowPage(Company, page, options, (rows) => rows.map(present))),
    port,
    atPortCount: atPort.size,
  };
}

export const findSupplierIds = async (where) =>
  (await findRows(RfqSupplier, { attributes: ['supplierId'], where })).map(({ supplierId }) => supplierId);

/** An audience: the buying side, and each supplier that was invited or has opened the sent request. */
export const everyoneOn = async (rfq) => ({
  companyIds: [rfq.buyerCompanyId, ...(rfq.sentAt ? await findSupplierIds({ rfqId: rfq.id }) : [])],
  crewOf: rfq.vesselId,
});

function standingOf({ declinedAt, openedAt }, quote) {
  if (quote && !quote.withdrawnAt) return { standing: 'quoted', since: quote.createdAt };
  if (declinedAt) return { standing: 'declined', since: declinedAt };
  if (quote) return { standing: 'withdrawn', since: quote.withdrawnAt };
  return { standing: openedAt ? 'opened' : 'invited', since: openedAt };
}

/** For the buyer alone: where each supplier stands with a request. */
export async function readStandings(actor, rfq) {
  const rows = await findRows(RfqSupplier, {
    where: { rfqId: rfq.id },
    include: party('supplier'),
    order: ['supplier.name', 'supplierId'],
  });
  const attributes = ['supplierCompanyId', 'createdAt', 'withdrawnAt'];
  const quotes = rfq.sentAt ? await findRows(Quote, { attributes, where: { rfqId: rfq.id, isLatest: true } }) : [];
  const quoteOf = new Map(quotes.map((quote) => [quote.supplierCompanyId, quote]));
  const unread = await unreadCounts(actor, rows.map(({ threadId }) => threadId).filter(Boolean));
  return rows.map((row) =>
    Object.assign(presentParty(row.supplier), {
      ...standingOf(row, quoteOf.get(row.supplierId)),
      picked: row.picked,
      joinedByLink: row.joinedByLink,
      declineReason: row.declineReason,
      threadId: row.threadId,
      unreadMessages: unread.get(row.threadId) ?? 0,
    }),
  );
}

import { Op } from 'sequelize';
import { notify } from '#features/notifications/notify.js';
import { findRows } from '#platform/database/plainRows.js';
import { findRowPage, listPage, NEWEST_FIRST, slicePage } from '#platform/http/paging.js';
import { announceChange } from '#platform/realtime/publish.js';

/** The two `sides` of what a won bid becomes: a shipment or a fixture. Each side is a column, such as `ownerId`. */
export function dealParties({ Deal, sides, kind, linkedType }) {
  const companyIdsOf = (deal) => sides.map((side) => deal[`${side}Id`]);
  const audienceOf = (deal) => ({ companyIds: companyIdsOf(deal) });
  const refresh = (deal) => announceChange(audienceOf(deal), linkedType, deal.id);

  /** A page of a company's deals. Each side is read along its own index, where an OR would sort every row. */
  async function list(companyId, query, { where, include }, present) {
    const reach = { page: 1, pageSize: query.page * query.pageSize };
    const bySide = [];
    for (const side of sides) {
      const options = {
        where: { ...where, [`${side}Id`]: companyId },
        attributes: ['id', 'createdAt'],
        order: NEWEST_FIRST,
      };
      bySide.push(await findRowPage(Deal, reach, options, (rows) => rows));
    }
    const newestFirst = bySide.flatMap(({ items }) => items).sort((a, b) => b.createdAt - a.createdAt);
    const ids = slicePage(query, newestFirst).items.map(({ id }) => id);
    const deals = await findRows(Deal, { where: { id: ids }, include, order: NEWEST_FIRST });
    return listPage(
      query,
      deals.map(present),
      bySide.reduce((count, { total }) => count + total, 0),
    );
  }

  return {
    list,
    audienceOf,
    refresh,
    sideOf: (actor, deal) => (actor.isCrew ? undefined : sides.find((side) => deal[`${side}Id`] === actor.companyId)),
    /** A condition on deals: the company is on either side. */
    involving: (companyId) => ({ [Op.or]: sides.map((side) => ({ [`${side}Id`]: companyId })) }),
    async tellOtherSide(actor, deal, { title, body }) {
      const companyIds = companyIdsOf(deal).filter((id) => id !== actor.companyId);
      await notify({ companyIds }, { kind, title, body, linkedType, linkedId: deal.id });
      await refresh(deal);
    },
  };
}

import { Op } from 'sequelize';
import { notify } from '#features/notifications/notify.js';
import { announceChange } from '#platform/realtime/publish.js';

/** The two `sides` of what a won bid becomes: a shipment or a fixture. Each side is a column, such as `ownerId`. */
export function dealParties({ sides, kind, linkedType }) {
  const companyIdsOf = (deal) => sides.map((side) => deal[`${side}Id`]);
  const audienceOf = (deal) => ({ companyIds: companyIdsOf(deal) });
  const refresh = (deal) => announceChange(audienceOf(deal), linkedType, deal.id);

  return {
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

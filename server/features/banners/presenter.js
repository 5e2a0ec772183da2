import { bannerLife, hasBegun } from '#domain/banners.js';
import { sectionTitle } from '#domain/catalogueSections.js';
import { formatMoney } from '#domain/money.js';
import { portName } from '#domain/ports.js';
import { stateOf } from './policy.js';

/** What a buyer sees. */
export function presentAdvert(banner) {
  const { id, supplierId, headline, imageKey, targetType, target, startDate, endDate, timeZone } = banner;
  return {
    ...{ id, supplierId, headline, imageKey, targetType, target, startDate, endDate, timeZone },
    supplierName: banner.supplier.name,
    targetName: targetType === 'port' ? portName(target) : sectionTitle(target),
  };
}

/** For its `supplier` or for `staff`. */
export function presentBanner(banner, side, { views = 0, taps = 0 } = {}) {
  const state = stateOf(banner);
  const { reference, status, version, currency, coveredDays, reason, waitingSince, createdAt } = state;
  const { paymentMethod, paymentStatus, paymentRef, paymentUrl, paymentInstructions } = state;
  return {
    ...presentAdvert(banner),
    ...{ reference, status, version, currency, coveredDays, reason, waitingSince, createdAt, views, taps },
    ...{ paymentMethod, paymentStatus, paymentRef, paymentUrl, paymentInstructions },
    price: formatMoney(banner.price, currency),
    isScheduled: status === 'live' && !hasBegun(banner),
    actions: bannerLife.actions(side, state),
  };
}

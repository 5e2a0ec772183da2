import { daysBetween, todayIn } from './days.js';
import { hasExpired } from './expiry.js';
import { stateTable } from './stateTable.js';

export const BANNER_TARGET_TYPES = ['port', 'category'];

/** Small enough for a ship's link, whatever was uploaded. */
export const BANNER_IMAGE = { width: 600, height: 400, quality: 85 };

export const MAX_HEADLINE_LENGTH = 60;

export const BANNER_VIEWS_FOR_STAFF = ['payment', 'review', 'live'];

/** Both end days count. */
export const bannerDays = ({ startDate, endDate }) => daysBetween(startDate, endDate) + 1;

export const bannerPrice = (dayPrice, dates) => dayPrice * BigInt(bannerDays(dates));

export const hasBegun = ({ startDate, timeZone }) => startDate <= todayIn(timeZone);

const isOver = ({ endDate, timeZone }) => hasExpired(endDate, timeZone);

export const isInsideItsDates = (banner) => hasBegun(banner) && !isOver(banner);

/** A live banner ends with its last day, without waiting for a job. */
export const bannerStatus = (banner) => (banner.status === 'live' && isOver(banner) ? 'ended' : banner.status);

/** From the moment that money may be on its way. */
export const isPriceFixed = ({ paymentStatus }) => ['starting', 'pending', 'paid'].includes(paymentStatus);

const UNTIL_LIVE = ['pending_payment', 'in_review', 'rejected'];

function reasonNotToPay(banner) {
  if (banner.paymentStatus === 'pending') return 'This banner’s payment is already under way.';
  return banner.startDate < todayIn(banner.timeZone) && 'This banner’s first day has passed. Choose new days first.';
}

const isWithProvider = ({ paymentMethod, paymentStatus }) =>
  paymentMethod === 'provider' && paymentStatus === 'pending';

const lacksTransfer =
  (...statuses) =>
  ({ paymentMethod, paymentStatus }) =>
    !(paymentMethod === 'transfer' && statuses.includes(paymentStatus)) &&
    'No bank transfer is awaited for this banner.';

export const bannerLife = stateTable('banner', {
  edit: { by: ['supplier'], from: UNTIL_LIVE, done: 'changed' },
  pay: { by: ['supplier'], from: ['pending_payment'], done: 'paid', unless: reasonNotToPay },
  check_payment: {
    by: ['supplier'],
    from: ['pending_payment'],
    done: 'checked',
    unless: (banner) => !isWithProvider(banner) && 'No payment provider has been asked about this banner.',
  },
  end: {
    by: ['supplier'],
    from: [...UNTIL_LIVE, 'live'],
    done: 'ended',
    unless: (banner) => isWithProvider(banner) && 'Wait until this banner’s payment has gone through or failed.',
  },
  // A transfer that was given up on may still arrive.
  confirm_payment: {
    by: ['staff'],
    from: ['pending_payment'],
    done: 'marked paid',
    unless: lacksTransfer('pending', 'failed'),
  },
  fail_payment: { by: ['staff'], from: ['pending_payment'], done: 'marked unpaid', unless: lacksTransfer('pending') },
  approve: {
    by: ['staff'],
    from: ['in_review'],
    done: 'approved',
    unless: (banner) =>
      isOver(banner) && 'This banner’s days have passed. Reject it, so that new ones can be chosen at no cost.',
  },
  reject: { by: ['staff'], from: ['in_review', 'live'], done: 'rejected' },
});

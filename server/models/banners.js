import { day, id, instant, integer, key, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company } from './accounts.js';

export const Banner = defineModel('banners', {
  id: id(),
  reference: text(),
  supplierId: uuid(),
  status: text('pending_payment'),
  version: integer(0),
  headline: text(),
  // The id of its image's document.
  imageKey: uuid(),
  targetType: text(),
  target: text(),
  startDate: day(),
  endDate: day(),
  timeZone: text(),
  price: scaled(),
  currency: text(),
  // The days that the price covers, less those that it ran before staff took it down.
  coveredDays: integer(),
  // `transfer` or `provider`
  paymentMethod: nullable(text()),
  // `starting`, `pending`, `paid` or `failed`
  paymentStatus: nullable(text()),
  paymentAttempts: integer(0),
  paymentRef: nullable(text()),
  paymentUrl: nullable(text()),
  paymentInstructions: nullable(text()),
  // Why staff rejected it, or gave up on its transfer.
  reason: nullable(text()),
  // Since when its payment or its review has been awaited.
  waitingSince: nullable(instant()),
});

const ofBanner = () => ({ ...uuid(), primaryKey: true });

export const BannerDay = defineModel(
  'banner_days',
  { bannerId: ofBanner(), day: key(), views: integer(), taps: integer() },
  { timestamps: false },
);

/** That a user was counted in a day's `views` or `taps`, so that they count once. Kept for a few days only. */
export const BannerVisit = defineModel(
  'banner_visits',
  { bannerId: ofBanner(), day: key(), userId: { ...uuid(), primaryKey: true }, counter: key() },
  { timestamps: false },
);

whenDatabaseOpens(() => Banner.belongsTo(Company, { as: 'supplier' }));

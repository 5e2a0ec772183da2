import { bannerDays, bannerPrice } from '#domain/banners.js';
import { formatMoney, isWithinPayableLimit } from '#domain/money.js';
import { findOperator } from '#features/operator/queries.js';
import { conflict, invalidField } from '#platform/errors.js';
import { paymentMethod } from './payments/paymentService.js';

const isOnSale = ({ bannerDayPrice, bankDetails }) =>
  Boolean(bannerDayPrice && (paymentMethod() === 'provider' || bankDetails));

export async function readTerms() {
  const operator = await findOperator();
  const { bannerDayPrice, currency } = operator;
  return {
    dayPrice: isOnSale(operator) ? formatMoney(bannerDayPrice, currency) : null,
    currency,
    paymentMethod: paymentMethod(),
  };
}

/** The fields that put today's price on a banner with these dates. */
export async function priceFor(dates) {
  const operator = await findOperator();
  if (!isOnSale(operator)) throw conflict('Banners are not on sale at present. Open a support ticket to ask.');
  const { bannerDayPrice, currency } = operator;
  const price = bannerPrice(bannerDayPrice, dates);
  if (!isWithinPayableLimit(price, currency))
    throw invalidField('endDate', 'These days cost more than one payment can be.');
  return { price, currency, coveredDays: bannerDays(dates) };
}

import { formatMoney } from '#domain/money.js';
import { Operator } from '#models/operator.js';

/** Its `bannerDayPrice` is in minor units of its `currency`. That and `bankDetails` are null until staff set them. */
export const findOperator = (options) => Operator.findOne(options);

export const presentContact = ({ name, email, phone, address }) => ({ name, email, phone, address });

export const presentOperator = (operator) => ({
  ...presentContact(operator),
  bankDetails: operator.bankDetails,
  currency: operator.currency,
  bannerDayPrice: operator.bannerDayPrice && formatMoney(operator.bannerDayPrice, operator.currency),
  timeZone: operator.timeZone,
  consultationDays: operator.consultationDays,
  consultationsFrom: operator.consultationsFrom,
  consultationsUntil: operator.consultationsUntil,
  consultationMinutes: operator.consultationMinutes,
});

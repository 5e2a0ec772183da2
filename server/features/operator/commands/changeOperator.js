import { displayMoney, parseMoney } from '#domain/money.js';
import { operatorSchema } from '#domain/schemas/operator.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { validate } from '#platform/http/readCall.js';
import { findOperator, presentOperator } from '../queries.js';
import { logStaffAction } from '../staffLog.js';

// Each has its own line in the log, so that a change of bank account never hides behind a new phone number.
const LOGGED_CHANGES = {
  'staff.contactChanged': { fields: ['name', 'email', 'phone', 'address'] },
  'staff.bankChanged': { fields: ['bankDetails'], note: ({ bankDetails }) => bankDetails },
  'staff.priceChanged': {
    fields: ['currency', 'bannerDayPrice'],
    note: ({ bannerDayPrice, currency }) => bannerDayPrice && displayMoney(bannerDayPrice, currency),
  },
  'staff.hoursChanged': {
    fields: ['timeZone', 'consultationDays', 'consultationsFrom', 'consultationsUntil', 'consultationMinutes'],
  },
};

export async function changeOperator(actor, changes) {
  const operator = await findOperator({ lock: ROW_LOCK });
  const before = presentOperator(operator);
  // The old figure would be another price in the new currency.
  const keepsPrice = (changes.currency ?? before.currency) === before.currency;
  const data = validate(operatorSchema, {
    ...before,
    ...(!keepsPrice && { bannerDayPrice: null }),
    ...changes,
  });

  const bannerDayPrice = data.bannerDayPrice && parseMoney(data.bannerDayPrice, data.currency);
  const consultationDays = [...new Set(data.consultationDays)].sort();
  const after = presentOperator(await operator.update({ ...data, bannerDayPrice, consultationDays }));
  for (const [action, { fields, note }] of Object.entries(LOGGED_CHANGES)) {
    if (fields.some((field) => String(before[field]) !== String(after[field]))) {
      await logStaffAction(actor, action, { note: note?.(operator) });
    }
  }
  return after;
}

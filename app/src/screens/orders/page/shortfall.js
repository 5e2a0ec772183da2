import { t } from 'i18next';
import { lineAmount, parseQuantity, parseUnitPrice } from '#domain/money.js';
import { sum } from '#domain/decimal.js';
import { quantityText } from '../../../components';

export const getShortLines = ({ lines }) => lines.filter(({ qtyOrdered, qtyDelivered }) => qtyOrdered !== qtyDelivered);

/** What has not come: `25 kg of Cotton rags`, `3 lines`, or null. */
export function shortfallText(order) {
  const short = getShortLines(order);
  if (short.length !== 1) return short.length > 0 ? t('orders:lineCount', { count: short.length }) : null;
  const [{ name, unit, qtyOrdered, qtyDelivered }] = short;
  return t('orders:line.quantityOf', {
    name,
    quantity: quantityText(parseQuantity(qtyOrdered) - parseQuantity(qtyDelivered), unit),
  });
}

export const deliveredTotal = ({ lines, currency }) =>
  sum(lines.map((line) => lineAmount(parseUnitPrice(line.unitPrice), parseQuantity(line.qtyDelivered), currency)));

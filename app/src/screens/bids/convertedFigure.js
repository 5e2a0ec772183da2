import { t } from 'i18next';
import { moneyText } from '../../components';

/** A bid's `amount` in the asker's `currency`, with a note of what was bid and the rate. Without a rate, as it was bid. */
export function convertedFigure(bid, { amount, converted, currency }) {
  const asBid = moneyText(amount, bid.currency);
  if (bid.currency === currency) return { figure: asBid };
  if (converted === null) return { figure: asBid, note: t('bids:notRanked') };
  return { figure: moneyText(converted, currency), note: t('bids:atRate', { amount: asBid, rate: bid.exchangeRate }) };
}

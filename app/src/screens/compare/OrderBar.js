import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar, Badge, confirm, joinFacts, moneyText, toast, useIsDesk } from '../../components';
import { useAward } from '../../hooks/quotes';
import { useWaiting } from '../../offline/useWaiting';
import { getDiversionWarning } from '../requests/portCallParts';
import { canAccept, totalsByCurrency } from './choice';
import { gainText, refusalText } from './quoteParts';

/** The live total of the buyer's choice, and the one confirmation that places all of its orders. */
export function OrderBar({ comparison, choice: { kind, orders } }) {
  const { t } = useTranslation('compare');
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const award = useAward();
  const { request, quotes, linesCompared, currency } = comparison;
  const isWaiting = useWaiting(request.id).writes.some(({ body, refusal }) => body?.picks && !refusal);
  const count = orders.length;
  const countOf = (field) => orders.reduce((soFar, order) => soFar + order[field], 0);
  const covered = countOf('lineCount');
  const leftOut = linesCompared - covered;
  const total = totalsByCurrency(orders, currency)
    .map(([code, amount]) => moneyText(amount, code))
    .join(' + ');

  function whyNot() {
    const faulty = orders.find(({ faultyPosition }) => faultyPosition !== undefined);
    if (isWaiting && !award.isSending) return t('why.waiting');
    if (!quotes.some(canAccept)) return quotes.length === 1 ? refusalText(quotes[0]) : t('why.noneLive');
    if (faulty) return t('why.quantity', { number: faulty.faultyPosition + 1 });
    return count === 0 && t('why.nothingChosen');
  }

  async function place() {
    const warnings = [
      getDiversionWarning(request)?.message,
      leftOut > 0 && t('order.leftOut', { count: leftOut }),
      countOf('substituteCount') > 0 && t('order.substitutes', { count: countOf('substituteCount') }),
      ...orders.map(({ quote }) => quote.leftOut.includes('late') && t('order.late', quote.supplier)),
    ];
    const isConverted = orders.some(({ quote }) => quote.rate && quote.currency !== currency);
    const isSure = await confirm({
      title: t('order.question', { count, reference: request.reference }),
      message: warnings.filter(Boolean).join(' '),
      facts: [
        ...orders.map(({ quote, lineCount, payable }) => ({
          label: `${quote.supplier.name}\n${t('quotes:lines', { count: lineCount })}`,
          value: moneyText(payable, quote.currency),
          mono: true,
        })),
        { label: t(isConverted ? 'order.atRates' : 'quotes:sums.payable'), value: total, mono: true, strong: true },
      ],
      confirmLabel: t('order.place', { count }),
    });
    if (!isSure) return;

    const { status, answer } = await award.send(
      request,
      orders.map(({ pick }) => pick),
    );
    if (status !== 'sent') return;
    toast.success(t('order.placed', { count }));
    if (count === 1) navigation.navigate('Order', { id: answer.items[0].id });
    else navigation.navigate('Orders');
  }

  const gain = isDesk && kind === 'bestBasket' && count > 1 && gainText(comparison, 'lessThanSingle');
  const marks = [
    gain && { tone: 'green', label: gain },
    count > 0 && leftOut > 0 && { tone: 'amber', label: t('order.leftOutMark', { count: leftOut }) },
  ].filter(Boolean);
  return (
    <ActionBar
      label={joinFacts(t('linesOf', { covered, count: linesCompared }), isDesk && t('order.suppliers', { count }))}
      value={total}
      primary={{
        label: count > 1 ? t('order.place', { count }) : t('order.accept'),
        disabledReason: whyNot(),
        onPress: place,
      }}
    >
      {marks.length > 0 && marks.map((mark) => <Badge key={mark.tone} {...mark} />)}
    </ActionBar>
  );
}

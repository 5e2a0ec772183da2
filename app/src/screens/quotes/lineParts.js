// What the supplier's screens and the buyer's comparison both say about a line and a quote.
import { t } from 'i18next';
import {
  amountText,
  Badge,
  dayText,
  joinFacts,
  moneyText,
  numberText,
  quantityText,
  Row,
  Stack,
  Text,
} from '../../components';
import { lineNote, nameText } from '../requests/itemText';

export function RequestedItem({ line, hideName, children }) {
  const note = lineNote(line);
  return (
    <Stack gap={2} grow>
      {!hideName && <Text strong>{nameText(line.name)}</Text>}
      <Text variant="small">
        <Text tone="ink">{quantityText(line.qty, line.unit)}</Text>
        {Boolean(note) && ' · '}
        {note}
      </Text>
      {children}
    </Stack>
  );
}

/** A supplier is told the order of a line only if it is its own. */
export const orderedMark = ({ orderId }) =>
  orderId ? { tone: 'green', label: t('status.won') } : { label: t('quotes:line.ordered') };

/** How an offer differs from what was asked for, as a Badge's props. */
export const offerMarks = ({ qty, substitute }, line) =>
  [
    substitute && { tone: 'amber', label: t('quotes:line.substitute') },
    qty &&
      Number(qty) !== Number(line.qty) && {
        tone: Number(qty) < Number(line.qty) ? 'amber' : 'blue',
        label: t(Number(qty) < Number(line.qty) ? 'quotes:line.only' : 'quotes:line.offering', {
          qty: numberText(qty),
        }),
      },
  ].filter(Boolean);

export function Marks({ marks, ...layout }) {
  const shown = marks.filter(Boolean);
  if (shown.length === 0) return null;
  return (
    <Row gap={4} wrap {...layout}>
      {shown.map((mark) => (
        <Badge key={mark.label} {...mark} />
      ))}
    </Row>
  );
}

export function OfferNotes({ offer, line, marks = [] }) {
  const words = joinFacts(offer.substitute, offer.note);
  return (
    <>
      <Marks marks={[...offerMarks(offer, line), ...marks]} />
      {Boolean(words) && <Text variant="small">{words}</Text>}
    </>
  );
}

export const termFacts = ({ validUntil, leadDays, deliveryTerms, note }) => [
  { label: t('quotes:terms.validUntil'), value: dayText(validUntil) },
  { label: t('quotes:terms.leadTime'), value: t('quotes:days', { count: leadDays }) },
  { label: t('quotes:terms.deliveryTerms'), value: deliveryTerms },
  { label: t('quotes:terms.note'), value: note },
];

export function sumFacts({ currency, total, charges, taxPercent, tax, payable }) {
  const figure = (label, amount) => ({ label, value: amountText(amount, currency), mono: true });
  return [
    figure(t('quotes:sums.total'), total),
    ...charges.map(({ label, amount }) => figure(label, amount)),
    taxPercent && figure(t('quotes:sums.tax', { percent: taxPercent }), tax),
    { label: t('quotes:sums.payable'), value: moneyText(payable, currency), mono: true, strong: true },
  ];
}

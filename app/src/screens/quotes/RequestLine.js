import { useTranslation } from 'react-i18next';
import { amountText, Badge, Money, Row, Stack, Text } from '../../components';
import { CardSlice } from '../requests/LongPage';
import { OfferNotes, orderedMark, RequestedItem } from './lineParts';

function Price({ offer, currency }) {
  const { t } = useTranslation('quotes');
  if (!offer.available) return <Badge label={t('line.notAvailable')} />;
  return (
    <Stack gap={0} align="end">
      <Money bare amount={offer.amount} currency={currency} />
      <Text variant="small">{t('line.at', { price: amountText(offer.unitPrice, currency) })}</Text>
    </Stack>
  );
}

/** A line of a request, with what the supplier has quoted for it. */
export function RequestLine({ request: { lines, quote }, position }) {
  const [line, offer] = [lines[position], quote?.lines[position]];
  return (
    <CardSlice index={position} count={lines.length}>
      <Row gap={12} padding={14}>
        <RequestedItem line={line}>
          <OfferNotes offer={offer ?? {}} line={line} marks={[line.ordered && orderedMark(line)]} />
        </RequestedItem>
        {offer && (offer.available || !line.ordered) && <Price offer={offer} currency={quote.currency} />}
      </Row>
    </CardSlice>
  );
}

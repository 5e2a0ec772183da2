import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { amountText, Badge, Money, quantityText, Row, Stack, Text, useIsWideDesk } from '../../components';
import { LineRow } from '../requests/LineRow';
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
  const hasColumns = useIsWideDesk();
  const [line, offer] = [lines[position], quote?.lines[position]];
  const notes = <OfferNotes offer={offer ?? {}} line={line} marks={[line.ordered && orderedMark(line)]} />;
  const price = offer && (offer.available || !line.ordered) && <Price offer={offer} currency={quote.currency} />;

  if (hasColumns) {
    const figures = (
      <>
        <Text strong={!quote}>{quantityText(line.qty, line.unit)}</Text>
        {quote && (
          <Stack align="end" style={styles.priceColumn}>
            {price}
          </Stack>
        )}
      </>
    );
    return (
      <LineRow line={line} number={position + 1} index={position} count={lines.length} trailing={figures}>
        {notes}
      </LineRow>
    );
  }
  return (
    <CardSlice index={position} count={lines.length}>
      <Row gap={12} padding={14}>
        <RequestedItem line={line}>{notes}</RequestedItem>
        {price}
      </Row>
    </CardSlice>
  );
}

const styles = StyleSheet.create({ priceColumn: { minWidth: 112 } });

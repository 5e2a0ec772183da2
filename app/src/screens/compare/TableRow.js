import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts, quantityText, Row, Stack, Text, Tick, Touchable } from '../../components';
import { colors, tones, type } from '../../theme';
import { offerMarks } from '../quotes/lineParts';
import { lineNote, nameText } from '../requests/itemText';
import { canPick, lowestFor } from './choice';
import { lastPaidText, offerLabel, offerTexts } from './quoteParts';
import { Pinned } from './SidewaysList';
import { table } from './tableStyles';

const OfferCell = memo(function OfferCell({
  quote,
  line,
  position,
  currency,
  isPicked,
  isLowest,
  isOrdered,
  onToggle,
}) {
  const { t } = useTranslation('compare');
  const offer = quote.lines[position];
  if (!offer.unitPrice) {
    return (
      <View style={table.inside}>
        <Text variant="small" align="right" lines={2} grow>
          {isOrdered ? t('status.ordered') : joinFacts(t('quotes:line.notAvailable'), offer.note)}
        </Text>
      </View>
    );
  }

  const isOffered = canPick(quote, line, position);
  const texts = offerTexts(quote, offer, currency);
  const remarks = [
    isOrdered && { tone: 'green', label: t('status.ordered') },
    isLowest && { tone: 'green', label: t('line.lowest') },
    ...offerMarks(offer, line),
    ...[texts.asQuoted, offer.substitute, offer.note].map((label) => label && { label }),
  ].filter(Boolean);
  return (
    <Touchable
      role="checkbox"
      label={joinFacts(offerLabel(quote, line, position, texts), ...remarks.map(({ label }) => label))}
      aria-checked={isPicked}
      disabled={!isOffered}
      feedback={isPicked ? {} : 'tint'}
      onPress={() => onToggle(position, quote.id)}
      style={[table.inside, isPicked && styles.picked]}
    >
      {isOffered && <Tick checked={isPicked} />}
      <Stack gap={0} grow>
        <Row gap={10} justify="end">
          <Text mono tone="soft" lines={1}>
            {texts.unitPrice}
          </Text>
          <Text mono strong align="right" tone={isOffered || isOrdered ? 'ink' : 'faint'} style={styles.amount}>
            {texts.amount}
          </Text>
        </Row>
        <Text variant="small" align="right" lines={1} style={styles.remarks}>
          {remarks.map(({ tone, label }, index) => (
            <Text key={index} tone={tone}>
              {index > 0 ? ` · ${label}` : label}
            </Text>
          ))}
        </Text>
      </Stack>
    </Touchable>
  );
});

export const TableRow = memo(function TableRow({
  comparison,
  position,
  height,
  pick,
  quantity,
  lastPaid,
  ...handlers
}) {
  const { t } = useTranslation('compare');
  const { lines, quotes, orders, currency } = comparison;
  const line = lines[position];
  const lowest = lowestFor(comparison, line, position);
  const order = orders.find(({ id }) => id === line.orderId);
  const note = lineNote(line);
  const outcome = line.carriedOver ? t('status.carried_over') : order?.reference;
  const history = outcome ?? lastPaidText(lastPaid, currency, { withDay: !line.remark });

  return (
    <View role="row" style={[table.row, { height }]}>
      <Pinned role="rowheader" style={table.item}>
        <Touchable style={table.inside} onPress={() => handlers.onOpenLine(position)}>
          <Stack gap={0} grow>
            <Row gap={10} align="start">
              <Text strong grow lines={2}>
                {nameText(line.name)}
              </Text>
              <Stack gap={0} align="end" style={styles.quantity}>
                <Text lines={1}>{quantityText(line.qty, line.unit)}</Text>
                {Boolean(pick && quantity) && (
                  <Text variant="small" tone="navy" lines={1}>
                    {t('line.ordering', { quantity })}
                  </Text>
                )}
              </Stack>
            </Row>
            {Boolean(note || history) && (
              <Row gap={10}>
                <Text variant="small" grow lines={1}>
                  {note}
                </Text>
                <Text variant="small" tone="faint" lines={1}>
                  {history}
                </Text>
              </Row>
            )}
          </Stack>
        </Touchable>
      </Pinned>
      {quotes.map((quote) => (
        <View key={quote.id} role="cell" style={table.quote}>
          <OfferCell
            {...{ quote, line, position, currency }}
            isPicked={pick === quote.id}
            isLowest={lowest.includes(quote.id)}
            isOrdered={order?.supplierId === quote.supplierCompanyId}
            onToggle={handlers.onToggle}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  picked: { backgroundColor: tones.navy.ground, boxShadow: `inset 3px 0 0 ${colors.navy}` },
  amount: { minWidth: 72, flexShrink: 0 },
  // Kept when empty, so that the prices of a row stand level.
  remarks: { minHeight: type.small.lineHeight },
  quantity: { maxWidth: 130 },
});

import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { amountText, Card, joinFacts, moneyText, Text, Touchable } from '../../components';
import { colors } from '../../theme';
import { Marks } from '../quotes/lineParts';
import { conversionText, payableText, quoteMarks, QuoteTerms } from './quoteParts';
import { Pinned, SidewaysList } from './SidewaysList';
import { TableRow } from './TableRow';
import { ITEM_WIDTH, QUOTE_WIDTH, table } from './tableStyles';

const ROW_HEIGHT = 66;
const idOf = ({ id }) => id;

const Head = memo(function Head({ comparison, onOpenQuote }) {
  const { t } = useTranslation('compare');
  return (
    <View role="row" style={table.row}>
      <Pinned role="columnheader" style={table.item}>
        <View style={[table.inside, styles.corner]}>
          <Text variant="overline" grow>
            {t('table.item')}
          </Text>
          <Text variant="overline">{t('table.quantity')}</Text>
        </View>
      </Pinned>
      {comparison.quotes.map((quote) => (
        <View key={quote.id} role="columnheader" style={table.quote}>
          <Touchable style={styles.heading} onPress={() => onOpenQuote(quote.id)}>
            <Text strong align="right" lines={2}>
              {quote.supplier.name}
            </Text>
            <QuoteTerms quote={quote} justify="end" />
            <Text variant="small" align="right" lines={1}>
              {joinFacts(conversionText(quote, comparison.currency) || quote.currency, quote.deliveryTerms)}
            </Text>
            <Marks marks={quoteMarks(quote, comparison)} justify="end" style={styles.marks} />
          </Touchable>
        </View>
      ))}
    </View>
  );
});

function FootRow({ label, quotes, isTotal, children: cellOf }) {
  const ground = isTotal && styles.total;
  return (
    <View role="row" style={[table.row, styles.foot, ground]}>
      <Pinned role="rowheader" style={[table.item, ground]}>
        <View style={table.inside}>
          <Text strong={isTotal}>{label}</Text>
        </View>
      </Pinned>
      {quotes.map((quote) => (
        <View key={quote.id} role="cell" style={table.quote}>
          <View style={[table.inside, styles.figure]}>{cellOf(quote)}</View>
        </View>
      ))}
    </View>
  );
}

const Foot = memo(function Foot({ comparison: { quotes, lines, linesCompared, currency } }) {
  const { t } = useTranslation('compare');
  const chargesOf = (quote) =>
    quote.rate ? amountText(quote.buyerCharges, currency) : moneyText(quote.chargesTotal, quote.currency);
  return (
    <View style={styles.overLastRule}>
      <FootRow label={t('table.charges')} quotes={quotes}>
        {(quote) =>
          quote.chargesOrdered ? (
            <Text variant="small">{t('table.chargesOrdered')}</Text>
          ) : (
            <Text mono strong>
              {chargesOf(quote)}
            </Text>
          )
        }
      </FootRow>
      <FootRow isTotal label={t(linesCompared < lines.length ? 'table.openLines' : 'table.wholeQuote')} quotes={quotes}>
        {(quote) => (
          <>
            {quote.linesPriced < linesCompared && (
              <Text variant="small">{t('table.linesOnly', { count: quote.linesPriced })}</Text>
            )}
            <Text variant="large" mono strong>
              {payableText(quote, currency)}
            </Text>
          </>
        )}
      </FootRow>
    </View>
  );
});

/** Among many quotes, those of the best basket must not lie out of sight. */
function withBasketFirst(comparison) {
  const { quotes, bestBasket } = comparison;
  const inBasket = quotes.filter(({ id }) => bestBasket?.picks.some(({ quoteId }) => quoteId === id));
  return { ...comparison, quotes: [...new Set([quotes[0], ...inBasket, ...quotes])] };
}

export function CompareTable({ comparison: ranked, choice, lastPrices, onOpenLine, onOpenQuote }) {
  const { t } = useTranslation('compare');
  const comparison = useMemo(() => withBasketFirst(ranked), [ranked]);
  const height = Math.round(ROW_HEIGHT * useWindowDimensions().fontScale);
  return (
    <Card flush style={styles.card}>
      <SidewaysList
        role="table"
        aria-label={t('title')}
        minWidth={ITEM_WIDTH + comparison.quotes.length * QUOTE_WIDTH}
        data={comparison.lines}
        keyExtractor={idOf}
        getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
        windowSize={3}
        maxToRenderPerBatch={6}
        ListHeaderComponent={<Head comparison={comparison} onOpenQuote={onOpenQuote} />}
        ListFooterComponent={<Foot comparison={comparison} />}
        renderItem={({ item, index }) => (
          <TableRow
            {...{ comparison, height, onOpenLine }}
            position={index}
            pick={choice.picks[index]}
            quantity={choice.quantities[index]}
            lastPaid={lastPrices?.get(item.id)}
            onToggle={choice.toggle}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginBottom: 12 },
  corner: { alignItems: 'flex-start', paddingTop: 12 },
  heading: { flex: 1, gap: 1, paddingHorizontal: 14, paddingVertical: 10 },
  marks: { marginTop: 3 },
  overLastRule: { marginTop: -1 },
  foot: { minHeight: 38, borderTopWidth: 1, borderBottomWidth: 0 },
  total: { minHeight: 46, backgroundColor: colors.well },
  figure: { justifyContent: 'flex-end' },
});

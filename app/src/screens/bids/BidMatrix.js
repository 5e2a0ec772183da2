import { isValidElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, Text, Touchable } from '../../components';
import { colors, tones } from '../../theme';
import { BidFigure, BidHead, radioProps } from './BidHead';

const LABEL_WIDTH = 170;
const NARROWEST_BID = 200;

/** The desk's comparison: a column for each bid, and a row for each thing in which they may differ. */
export function BidMatrix({ bids, describe, rows, choice, headLabel, figureLabel }) {
  const { t } = useTranslation('bids');
  const cellStyle = (bid) => [styles.bid, bid === choice.chosen && styles.chosen];

  function head(bid) {
    const radio = radioProps(bid, choice);
    const Box = radio ? Touchable : View;
    return (
      <View key={bid.id} role="columnheader" style={cellStyle(bid)}>
        <Box style={[styles.padded, styles.head]} {...radio}>
          <BidHead bid={bid} view={describe(bid)} choice={choice} />
        </Box>
      </View>
    );
  }

  const row = ({ label, render, isFigure }) => (
    <View key={label} role="row" style={[styles.row, styles.ruled, isFigure && styles.figure]}>
      <View role="rowheader" style={[styles.label, styles.padded]}>
        <Text tone={isFigure ? 'ink' : 'soft'} strong={isFigure}>
          {label}
        </Text>
      </View>
      {bids.map((bid) => {
        const content = render(bid);
        return (
          <View key={bid.id} role="cell" style={cellStyle(bid)}>
            <View style={styles.padded}>
              {isValidElement(content) ? (
                content
              ) : (
                <Text tone={content ? 'ink' : 'faint'}>{content || t('notGiven')}</Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );

  return (
    <Card flush>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1, width: LABEL_WIDTH + bids.length * NARROWEST_BID }}
      >
        <View role="table" aria-label={t('comparison')} style={styles.table}>
          <View role="row" style={styles.row}>
            <View role="columnheader" style={[styles.label, styles.padded, styles.corner]}>
              <Text variant="overline">{headLabel}</Text>
            </View>
            {bids.map(head)}
          </View>
          {row({ label: figureLabel, isFigure: true, render: (bid) => <BidFigure view={describe(bid)} /> })}
          {rows.filter(({ render }) => bids.some(render)).map(row)}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  figure: { backgroundColor: colors.well },
  label: { width: LABEL_WIDTH },
  bid: { flex: 1, minWidth: 0, paddingLeft: 2, borderLeftWidth: 1, borderColor: colors.line },
  chosen: { paddingLeft: 0, borderLeftWidth: 3, borderColor: colors.navy, backgroundColor: tones.navy.ground },
  padded: { paddingHorizontal: 14, paddingVertical: 7 },
  head: { flexGrow: 1, paddingVertical: 12 },
  corner: { paddingVertical: 14 },
});

import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Row, Stack } from '../layout/Stack';
import { joinFacts, numberText } from '../text/format';
import { Text } from '../text/Text';
import { ProgressBar } from './ProgressBar';

const PLOT_HEIGHT = 96;
// Five labels of 44 px fit inside a card on a 320 px screen.
const MAX_LABEL_COUNT = 5;

const figureOf = (bar) => bar.text ?? numberText(bar.value);

/** Upright bars for a run of months, with the highest named; or `horizontal` ones, each with its figure. */
export function BarChart({ label, bars, horizontal }) {
  if (bars.length === 0) return null;
  const highest = bars.reduce((best, bar) => (Number(bar.value) > Number(best.value) ? bar : best));

  if (horizontal) {
    return (
      <Stack role="group" aria-label={label}>
        {bars.map((bar, index) => (
          <Stack key={index} gap={4}>
            <Row>
              <Text grow lines={1}>
                {bar.label}
              </Text>
              <Text variant="small" tone="ink" mono strong>
                {figureOf(bar)}
              </Text>
            </Row>
            <ProgressBar label={bar.label} value={bar.value} max={highest.value} />
          </Stack>
        ))}
      </Stack>
    );
  }

  const heightOf = (bar) => (Number(bar.value) / Number(highest.value)) * PLOT_HEIGHT || 0;
  const labelEvery = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const reading = bars.map((bar) => `${bar.label} ${figureOf(bar)}`).join('; ');
  return (
    <Stack gap={4} accessible role="img" aria-label={`${label}: ${reading}`}>
      <Text variant="small" style={styles.scale}>
        {joinFacts(figureOf(highest), highest.label)}
      </Text>
      <Row gap={0} align="start">
        {bars.map((bar, index) => (
          <Stack key={index} gap={4} grow align="center">
            <View style={styles.plot}>
              <View style={[styles.bar, { height: Math.ceil(heightOf(bar)) }]} />
            </View>
            {(bars.length - 1 - index) % labelEvery === 0 && (
              <Text variant="small" align="center" style={styles.label}>
                {bar.label}
              </Text>
            )}
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  scale: { marginBottom: -4, paddingBottom: 2, borderBottomWidth: 1, borderColor: colors.line },
  plot: {
    alignSelf: 'stretch',
    height: PLOT_HEIGHT + 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  bar: {
    width: '64%',
    maxWidth: 40,
    borderTopLeftRadius: radius.badge,
    borderTopRightRadius: radius.badge,
    backgroundColor: colors.navy,
  },
  label: { width: 44 },
});

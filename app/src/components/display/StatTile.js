import { StyleSheet } from 'react-native';
import { useIsSmallPhone } from '../layout/breakpoints';
import { Card } from '../layout/Card';
import { Row } from '../layout/Stack';
import { numberText } from '../text/format';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const LONGEST_LARGE_FIGURE = 7;
// A longer label would wrap, and push its figure out of line with the next tile's.
const MAX_SPACED_LABEL_LENGTH = 11;

export function StatTile({ label, icon, value, note, tone, onPress }) {
  const isSmallPhone = useIsSmallPhone();
  const figure = typeof value === 'number' ? numberText(value) : value;
  return (
    <Card gap={2} onPress={onPress} style={styles.tile}>
      <Row>
        <Text variant="overline" grow style={label.length > MAX_SPACED_LABEL_LENGTH && styles.longLabel}>
          {label}
        </Text>
        {icon && !isSmallPhone && <Icon name={icon} size={16} />}
      </Row>
      <Text variant="figure" style={figure.length > LONGEST_LARGE_FIGURE && styles.long}>
        {figure}
      </Text>
      {Boolean(note) && (
        <Text variant="small" tone={tone}>
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 }, long: { fontSize: 18 }, longLabel: { letterSpacing: 0.6 } });

import { StyleSheet } from 'react-native';
import { Card } from '../layout/Card';
import { Row } from '../layout/Stack';
import { numberText } from '../text/format';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const LONGEST_LARGE_FIGURE = 7;

export function StatTile({ label, icon, value, note, tone, onPress }) {
  const figure = typeof value === 'number' ? numberText(value) : value;
  return (
    <Card gap={2} onPress={onPress} style={styles.tile}>
      <Row>
        <Text variant="overline" grow>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} />}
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

const styles = StyleSheet.create({ tile: { flexGrow: 1 }, long: { fontSize: 18 } });

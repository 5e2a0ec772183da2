import { isValidElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';

const hasValue = (fact) => fact && (fact.value || fact.value === 0);

/** Labels with their values on the right. A fact without a value is left out. */
export function Facts({ items }) {
  return (
    <Stack gap={8}>
      {items.filter(hasValue).map(({ label, value, mono, strong }, index) => (
        <Row key={index} gap={16} align="stretch">
          <Text tone={strong ? 'ink' : 'soft'} strong={strong} style={mono ? styles.figureLabel : styles.label}>
            {label}
          </Text>
          <Stack grow={!mono} align="end" justify="center" style={styles.shrink}>
            {isValidElement(value) ? (
              value
            ) : (
              <Text align="right" mono={mono} strong={strong} selectable style={styles.value}>
                {value}
              </Text>
            )}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '50%' },
  // A figure keeps its own width, and its label takes the rest of the row.
  figureLabel: { flex: 1, minWidth: '35%' },
  shrink: { flexShrink: 1 },
  value: { maxWidth: '100%' },
});

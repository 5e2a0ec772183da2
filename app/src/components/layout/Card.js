import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';
import { Divider, Row, Stack } from './Stack';

export const CARD_PADDING = 14;

export function Card({ title, flush, selected, filled, gap = 12, onPress, style, children, ...rest }) {
  const Box = onPress ? Touchable : View;
  const pressing = onPress && { onPress, feedback: filled ? 'dim' : 'tint' };
  const padding = selected ? CARD_PADDING - 1 : CARD_PADDING;
  return (
    <Box
      style={[styles.card, !flush && { padding, gap }, selected && styles.selected, filled && styles.filled, style]}
      {...pressing}
      {...rest}
    >
      {Boolean(title) && (
        <Text variant="overline" level={2} tone={filled ? 'inverse' : 'faint'}>
          {title}
        </Text>
      )}
      {children}
    </Box>
  );
}

/** One card that holds rows, with a line between them. */
export function ListCard({ children, ...rest }) {
  return (
    <Card flush {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Section({ title, action, children }) {
  return (
    <Stack gap={10} style={styles.section}>
      <Row>
        <Text variant="heading" level={2} grow>
          {title}
        </Text>
        {action && <Button kind="link" {...action} />}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selected: { borderWidth: 2, borderColor: colors.navy },
  filled: { borderColor: colors.navy, backgroundColor: colors.navy },
  section: { marginTop: 4 },
});

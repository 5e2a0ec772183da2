import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, tones } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { useIsSmallPhone } from '../layout/breakpoints';
import { Card, CARD_PADDING } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const TILE_SIZE = 38;
const SMALL_TILE_SIZE = 30;

export function IconTile({ icon, tone, size = TILE_SIZE }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone ?? 'grey'].ground }]}>
      <Icon name={icon} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}

/** A small fact behind its icon: a port, a day. */
export function IconText({ icon, tone = 'soft', children }) {
  return (
    <Row gap={6} style={styles.shrink}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="small" tone={tone} style={styles.shrink}>
        {children}
      </Text>
    </Row>
  );
}

/** `trailing` is shown inside the row's own press area. A control goes in `action`, which lies beside it. */
export function ListRow({ icon, tone, overline, title, subtitle, trailing, action, onPress, children, ...rest }) {
  const isSmallPhone = useIsSmallPhone();
  const Box = onPress ? Touchable : View;
  return (
    <Row gap={0}>
      <Box style={styles.row} {...(onPress && { onPress })} {...rest}>
        <Row gap={isSmallPhone ? 8 : 12}>
          {icon && <IconTile icon={icon} tone={tone} size={isSmallPhone ? SMALL_TILE_SIZE : TILE_SIZE} />}
          <Stack gap={1} grow>
            {Boolean(overline) && <Text variant="overline">{overline}</Text>}
            <Text strong>{title}</Text>
            {Boolean(subtitle) && <Text variant="small">{subtitle}</Text>}
          </Stack>
          {trailing ?? (onPress && !action && <Icon name="chevron-forward" size={18} />)}
        </Row>
        {children}
      </Box>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

/** A record in a phone's list: a row, and below a line its `footer`, spread from left to right. */
export function RecordCard({ icon, footer, ...row }) {
  const isSmallPhone = useIsSmallPhone();
  return (
    <Card flush>
      <ListRow icon={isSmallPhone ? undefined : icon} {...row} />
      {footer && (
        <Row justify="between" wrap style={styles.footer}>
          {footer}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  shrink: { flexShrink: 1 },
  row: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  action: { paddingRight: CARD_PADDING, paddingVertical: 6 },
  footer: { marginHorizontal: CARD_PADDING, paddingVertical: 11, borderTopWidth: 1, borderColor: colors.line },
});

import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, tones } from '../../theme';
import { useIsSmallPhone } from '../layout/breakpoints';
import { Row, Stack } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';
import { usePress } from './usePress';

const FILLED_OFF = { ink: 'inverse', box: { backgroundColor: colors.faint } };
const OUTLINED = { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card };

const KINDS = {
  primary: { ink: 'inverse', box: { backgroundColor: colors.ink }, hover: colors.inkHover, off: FILLED_OFF },
  danger: { ink: 'inverse', box: { backgroundColor: colors.red }, hover: colors.redHover, off: FILLED_OFF },
  secondary: {
    ink: 'ink',
    box: OUTLINED,
    hover: colors.well,
    off: { ink: 'faint', box: { backgroundColor: colors.well } },
  },
  link: { ink: 'navy', hover: tones.navy.ground, off: { ink: 'faint' } },
};

/** A button is switched off only by a `disabledReason`, which it shows unless its surroundings do (`hideReason`). */
export function Button({
  label,
  icon,
  count,
  kind = 'primary',
  tone,
  compact,
  grow,
  busy,
  disabledReason,
  hideReason,
  onPress,
  ...rest
}) {
  const { press, isBusy } = usePress(onPress, busy);
  const look = disabledReason ? KINDS[kind].off : KINDS[kind];
  const ink = (!disabledReason && tone) || look.ink;
  const isLink = kind === 'link';
  // Buttons that share a row on a small phone fit only without their icons.
  const isCondensed = useIsSmallPhone() && grow;

  const button = (
    <Touchable
      onPress={press}
      disabled={Boolean(disabledReason)}
      aria-busy={isBusy}
      feedback={{ backgroundColor: KINDS[kind].hover }}
      style={[
        styles.button,
        compact && styles.compact,
        isLink && styles.link,
        look.box,
        grow && styles.grow,
        isCondensed && styles.condensed,
      ]}
      {...rest}
    >
      <Row gap={isLink ? 6 : 8} justify="center" style={isBusy && styles.hidden}>
        {icon && !isCondensed && <Icon name={icon} size={18} tone={ink} />}
        <Text strong variant={isLink && compact ? 'small' : 'body'} tone={ink} align="center" style={styles.label}>
          {count > 0 ? `${label} ${count}` : label}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );

  if (!disabledReason || hideReason) return button;
  return (
    <Stack gap={4} style={[styles.label, grow && styles.grow]}>
      {button}
      <Text variant="small" align="center">
        {disabledReason}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: 18,
    paddingVertical: 4,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: 14 },
  condensed: { paddingHorizontal: 12 },
  // 44 px to the touch, but it takes only the room of its text.
  link: { minHeight: sizes.touch, paddingHorizontal: 8, marginHorizontal: -8, marginVertical: -12 },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

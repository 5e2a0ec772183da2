import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { Row } from '../layout/Stack';
import { useIsPhone } from '../layout/breakpoints';
import { numberText } from '../text/format';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

export function Chip({ label, count, icon, selected, ...rest }) {
  const ink = selected ? 'inverse' : 'ink';
  return (
    <Touchable feedback={null} style={styles.target} {...rest}>
      {({ hovered }) => (
        <Row gap={6} style={[styles.chip, hovered && styles.hovered, selected && styles.selected]}>
          {icon && <Icon name={icon} size={14} tone={ink} />}
          <Text variant="small" strong tone={ink} lines={1}>
            {count === undefined ? label : `${label} ${numberText(count)}`}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

/** A row of chips. It scrolls horizontally on a phone, unless `wrap` is set, and wraps in a wider window. */
export function ChipRow({ wrap, ...viewProps }) {
  const isScrollable = useIsPhone() && !wrap;
  const chips = <View style={[styles.row, !isScrollable && styles.wrap]} {...viewProps} />;

  if (!isScrollable) return <View style={[styles.group, styles.shrink]}>{chips}</View>;
  return (
    <View style={[styles.group, styles.edgeToEdge]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutters}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

/** One choice of a few: filters, or the views of a screen. */
export function Chips({ label, options, value, onChange, wrap }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} wrap={wrap}>
      {options.filter(Boolean).map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          count={option.count}
          icon={option.icon}
          selected={option.value === value}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    minHeight: 32,
    minWidth: sizes.touch,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  hovered: { borderColor: colors.outline },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  // A chip is taller to the touch than to the eye.
  group: { marginVertical: -6 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', columnGap: 6 },
  wrap: { flexWrap: 'wrap' },
  edgeToEdge: { marginHorizontal: -sizes.gutter },
  gutters: { paddingHorizontal: sizes.gutter },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { Row } from '../layout/Stack';
import { useIsDesk } from '../layout/useIsDesk';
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

/** One choice of a few: filters, or the views of a screen. They scroll sideways on a phone, unless they `wrap`. */
export function Chips({ label, options, value, onChange, wrap }) {
  const wraps = useIsDesk() || wrap;
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wraps && styles.wrap]}>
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
    </View>
  );

  if (wraps) return <View style={[styles.group, styles.shrink]}>{chips}</View>;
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

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, maxFontScale, radius, sizes } from '../../theme';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';
import { usePress } from './usePress';

export function IconButton({ icon, label, tone, count, plain, busy, onPress, ...rest }) {
  const { press, isBusy } = usePress(onPress, busy);
  return (
    <Touchable
      label={count > 0 ? `${label} ${count}` : label}
      aria-busy={isBusy}
      onPress={press}
      style={[styles.button, !plain && styles.boxed]}
      {...rest}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors.ink} /> : <Icon name={icon} tone={tone} />}
      {count > 0 && (
        <View style={styles.count} aria-hidden>
          <Text variant="small" tone="inverse" strong maxFontSizeMultiplier={maxFontScale.fixedSize}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  boxed: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.red,
  },
});

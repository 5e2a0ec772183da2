import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, maxFontScale, radius, sizes, type } from '../../theme';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

/** The outlined box in which text is typed. */
export function Input({ label, icon, suffix, trailing, invalid, mono, align, width, onFocus, onBlur, ...rest }) {
  const [isFocused, setFocused] = useState(false);
  const trackFocus = (focused, listener) => (event) => {
    setFocused(focused);
    listener?.(event);
  };

  return (
    <View style={[boxStyles.box, invalid && boxStyles.invalid, isFocused && styles.focused, { width }]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        maxFontSizeMultiplier={width ? maxFontScale.fixedSize : maxFontScale.body}
        placeholderTextColor={colors.faint}
        onFocus={trackFocus(true, onFocus)}
        onBlur={trackFocus(false, onBlur)}
        style={[
          styles.input,
          mono && styles.mono,
          rest.multiline && styles.multiline,
          rest.rows && { minHeight: sizes.touch },
          align && { textAlign: align },
        ]}
        {...rest}
      />
      {Boolean(suffix) && (
        <Text variant="small" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {trailing}
    </View>
  );
}

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touch + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.red },
});

const styles = StyleSheet.create({
  focused: { borderColor: colors.navy, boxShadow: `inset 0 0 0 1px ${colors.navy}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: 12,
    borderRadius: radius.control,
    color: colors.ink,
    fontFamily: fonts.text,
    fontSize: type.field.fontSize,
  },
  mono: { fontFamily: fonts.monoStrong },
  multiline: { minHeight: 96, paddingVertical: 10, textAlignVertical: 'top' },
  icon: { marginLeft: 12, marginRight: -4 },
  suffix: { marginLeft: -4, marginRight: 12 },
});

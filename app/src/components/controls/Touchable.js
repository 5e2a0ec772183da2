import { Platform, Pressable, StyleSheet } from 'react-native';
import { colors } from '../../theme';

const TOGGLES = ['checkbox', 'radio', 'switch'];

// react-native-web presses only buttons with the space bar.
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  onPress(event);
};

/** The base of every control. Hover and press show as a `tint` of its ground, a `dim`, or a style of its own. */
export function Touchable({ role = 'button', label, feedback = 'tint', style, ...rest }) {
  const takesSpace = Platform.OS === 'web' && TOGGLES.includes(role) && !rest.disabled;
  const active = typeof feedback === 'string' ? styles[feedback] : feedback;
  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={takesSpace ? pressOnSpace(rest.onPress) : undefined}
      style={({ hovered, pressed }) => [style, (hovered || pressed) && active, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  tint: { backgroundColor: colors.well },
  dim: { filter: 'brightness(0.85)' },
  pressed: { opacity: 0.7 },
});

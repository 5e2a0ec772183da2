import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, fonts, maxFontScale, type } from '../../theme';

const USUAL_TONE = { small: 'soft', overline: 'faint' };

const TITLE_VARIANTS = ['poster', 'display', 'figure', 'title', 'narrowTitle'];

const OuterText = createContext({});

/** All text. Inside another Text it keeps that one's variant and tone. */
export function Text({ variant, tone, strong, mono, align, lines, grow, level, style, children, ...rest }) {
  const outer = useContext(OuterText);
  const look = { variant: variant ?? outer.variant ?? 'body', tone: tone ?? outer.tone };
  const face = mono ? (strong ? styles.monoStrong : styles.mono) : strong && styles.strong;

  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={TITLE_VARIANTS.includes(look.variant) ? maxFontScale.title : maxFontScale.body}
      role={level ? 'heading' : undefined}
      aria-level={level}
      style={[
        variants[look.variant],
        inks[look.tone ?? USUAL_TONE[look.variant] ?? 'ink'],
        face,
        align && { textAlign: align },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {typeof children === 'object' ? <OuterText value={look}>{children}</OuterText> : children}
    </NativeText>
  );
}

const variants = StyleSheet.create(type);
const inks = StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])));
const styles = StyleSheet.create({
  strong: { fontFamily: fonts.textStrong },
  mono: { fontFamily: fonts.mono },
  monoStrong: { fontFamily: fonts.monoStrong },
  grow: { flex: 1, minWidth: 0 },
});

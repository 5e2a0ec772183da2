import { Platform } from 'react-native';

export const colors = {
  page: '#F8F9FA',
  card: '#FFFFFF',
  well: '#F1F3F5',
  line: '#E5E7EB',
  outline: '#8B8C8F',
  ink: '#0A0A0A',
  inkHover: '#2B2D31',
  soft: '#4B5563',
  faint: '#666A73',
  inverse: '#FFFFFF',
  grey: '#4B5563',
  navy: '#0033A0',
  green: '#047857',
  amber: '#9A6307',
  red: '#B91C1C',
  redHover: '#991B1B',
  blue: '#2563EB',
  backdrop: 'rgba(10, 10, 10, 0.45)',
};

/** A status colour and the pale ground on which it keeps a contrast of 4.5. */
export const tones = {
  grey: { color: colors.grey, ground: colors.well },
  navy: { color: colors.navy, ground: '#EEF2FF' },
  green: { color: colors.green, ground: '#ECFDF5' },
  amber: { color: colors.amber, ground: '#FFFBEB' },
  red: { color: colors.red, ground: '#FEF2F2' },
  blue: { color: colors.blue, ground: '#EFF6FF' },
};

export const radius = { badge: 4, control: 8, card: 12, sheet: 20, pill: 999 };

export const sizes = { touch: 44, control: 48, gutter: 16, deskGutter: 28, sidebar: 232 };

/** Minimum window widths. `tablet` is the narrowest tablet in portrait orientation. */
export const breakpoints = { phone: 360, tablet: 744, desk: 1024, wideDesk: 1240 };

// A browser draws with the fallback until the font has arrived.
const family = (name, fallback) => (Platform.OS === 'web' ? `${name}, ${fallback}` : name);

export const fonts = {
  title: family('Chivo-Black', 'sans-serif'),
  heading: family('Chivo-ExtraBold', 'sans-serif'),
  text: family('IBMPlexSans-Regular', 'sans-serif'),
  textStrong: family('IBMPlexSans-SemiBold', 'sans-serif'),
  mono: family('JetBrainsMono-Regular', 'monospace'),
  monoStrong: family('JetBrainsMono-SemiBold', 'monospace'),
};

/** The largest factor by which the system's text size setting enlarges text. iOS would go up to 3.6. */
export const maxFontScale = { body: 2, title: 1.3, fixedSize: 1.2 };

export const type = {
  poster: { fontFamily: fonts.title, fontSize: 52, lineHeight: 57, letterSpacing: -1.2 },
  display: { fontFamily: fonts.title, fontSize: 32, lineHeight: 37, letterSpacing: -0.6 },
  figure: { fontFamily: fonts.title, fontSize: 28, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: fonts.title, fontSize: 24, lineHeight: 29, letterSpacing: -0.5 },
  narrowTitle: { fontFamily: fonts.title, fontSize: 20, lineHeight: 25, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 22 },
  large: { fontFamily: fonts.text, fontSize: 17, lineHeight: 24 },
  // Below 16 px, Safari on a phone zooms in on a field.
  field: { fontFamily: fonts.text, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.text, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.text, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.textStrong,
    fontSize: 10.5,
    lineHeight: 15,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
};

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIGNATURE_BOX } from '#domain/deliveries.js';
import { Field, formField } from '../../../components';
import { colors, radius } from '../../../theme';

const { width, height, strokeWidth, longestPath } = SIGNATURE_BOX;

// The height that the pad's sheet needs for its header, summary, label, hint and footer.
const SHEET_RESERVED_HEIGHT = 290;
const MIN_PAD_HEIGHT = 90;

/** Limits the pad's width, and so its height, to what fits a phone in landscape orientation. */
function useMaxPadWidth() {
  const availableHeight = useWindowDimensions().height - SHEET_RESERVED_HEIGHT;
  return Math.max(availableHeight, MIN_PAD_HEIGHT) * (width / height);
}

const Strokes = ({ path }) => (
  <Svg viewBox={`0 0 ${width} ${height}`} width="100%" height="100%">
    {Boolean(path) && (
      <Path
        d={path}
        fill="none"
        stroke={colors.ink}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    )}
  </Svg>
);

export const Signature = ({ path, label }) => (
  <View accessible role="img" aria-label={label} style={styles.shown}>
    <Strokes path={path} />
  </View>
);

/** Its value is the strokes as an SVG path. Put it where nothing scrolls, or a stroke would move the page. */
export const SignaturePad = formField(function SignatureControl({ label, value, onChange, error }) {
  const { t } = useTranslation('orders');
  const maxWidth = useMaxPadWidth();
  const scale = useRef(1);
  const drawn = useRef('');
  const [underWay, setUnderWay] = useState(null);

  function draw(commands, { nativeEvent: { locationX, locationY } }) {
    const within = (position, most) => Math.max(0, Math.min(most, Math.round(position * scale.current)));
    const path =
      drawn.current +
      commands.map((command) => `${command}${within(locationX, width)} ${within(locationY, height)}`).join('');
    if (path.length <= longestPath) setUnderWay((drawn.current = path));
  }

  function startStroke(event) {
    drawn.current = value;
    draw(['M', 'L'], event);
  }

  function endStroke() {
    onChange(drawn.current);
    setUnderWay(null);
  }

  return (
    <Field
      label={label}
      error={error}
      hint={t('sign.padHint')}
      action={{ label: t('action.clear'), onPress: () => onChange('') }}
    >
      <View
        accessible
        role="img"
        aria-label={t('sign.pad')}
        style={[styles.pad, { maxWidth }, error && styles.invalid]}
        onLayout={({ nativeEvent: { layout } }) => (scale.current = width / layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={(event) => draw(['L'], event)}
        onResponderRelease={endStroke}
        onResponderTerminate={endStroke}
      >
        <View style={styles.line} />
        <Strokes path={underWay ?? value} />
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  shown: { width: 200, aspectRatio: width / height },
  pad: {
    width: '100%',
    aspectRatio: width / height,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    pointerEvents: 'box-only',
    touchAction: 'none',
    userSelect: 'none',
  },
  invalid: { borderColor: colors.red },
  line: {
    position: 'absolute',
    zIndex: -1,
    left: 20,
    right: 20,
    bottom: '22%',
    height: 1,
    backgroundColor: colors.line,
  },
});

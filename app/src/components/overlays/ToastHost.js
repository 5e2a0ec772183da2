import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { colors, radius, sizes } from '../../theme';
import { Row } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { showLastToast } from './toast';
import { useWindowInsets } from './windowInsets';

const ABOVE_THE_ACTION_BAR = 88;

function Message({ icon, ground, isVisible, text1 }) {
  if (!isVisible) return null;
  return (
    <Row gap={10} style={[styles.toast, { backgroundColor: ground }]}>
      <Icon name={icon} tone="inverse" />
      <Text tone="inverse" style={styles.text}>
        {text1}
      </Text>
    </Row>
  );
}

const config = {
  success: (props) => <Message icon="checkmark-circle" ground={colors.ink} {...props} />,
  info: (props) => <Message icon="information-circle" ground={colors.ink} {...props} />,
  error: (props) => <Message icon="warning" ground={colors.red} {...props} />,
};

export function ToastHost({ position = 'bottom' }) {
  const windowInsets = useWindowInsets();
  return (
    <View role="status" style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast
        config={config}
        position={position}
        swipeable={false}
        topOffset={windowInsets.top + sizes.gutter}
        bottomOffset={ABOVE_THE_ACTION_BAR + windowInsets.bottom}
      />
    </View>
  );
}

/** A modal covers the app's ToastHost, so it needs its own. A toast that outlasts the modal moves to the host below. */
export function ModalToastHost() {
  useEffect(() => showLastToast, []);
  // A sheet's fields and buttons are at the bottom.
  return <ToastHost position="top" />;
}

const styles = StyleSheet.create({
  // Above a panel and the confirmation stacked on it.
  layer: { zIndex: 3, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    maxWidth: 480,
    marginHorizontal: sizes.gutter,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});

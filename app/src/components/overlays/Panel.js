import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { FormScrollView } from '../layout/FormScrollView';
import { Row } from '../layout/Stack';
import { useIsDesk } from '../layout/breakpoints';
import { Text } from '../text/Text';
import { ModalToastHost } from './ToastHost';
import { useWindowInsets } from './windowInsets';

const stopPropagation = (event) => event.stopPropagation();

// React events bubble out of a modal: a click to the row that holds it, and focus to the screen's FormScrollView.
const EVENT_BOUNDARY = Platform.select({ web: { onClick: stopPropagation }, ios: { onFocus: stopPropagation } });

// The modal itself is not animated: iOS refuses to present one while another is still sliding away.
function useRise() {
  const [offset] = useState(() => new Animated.Value(Platform.OS === 'web' ? 0 : 80));
  useEffect(() => {
    if (Platform.OS !== 'web') Animated.timing(offset, { toValue: 0, duration: 180, useNativeDriver: true }).start();
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}

/** A panel on its backdrop: it rises from a phone's foot, and is a dialog or drawer on the desk. */
function PanelLayout({ title, onClose, footer, scroll = true, tall, drawer, children }) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const insets = useWindowInsets();
  const rise = useRise();
  const shape = isDesk ? (drawer ? 'drawer' : 'dialog') : 'sheet';

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted, which would then cover the panel.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.window, places[shape], { paddingTop: insets.top }]}
    >
      <Animated.View
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        {...EVENT_BOUNDARY}
        style={[styles.panel, shapes[shape], tall && styles.tall, rise, { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <Text variant="heading" level={2} grow>
            {title}
          </Text>
          <IconButton plain icon="close" label={t('action.close')} onPress={onClose} />
        </Row>
        {scroll ? (
          <FormScrollView tabIndex={Platform.select({ web: 0 })} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.content, styles.fixed]}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
    </KeyboardAvoidingView>
  );
}

/** A panel in a modal of its own. `overlay` is rendered above it, in the same modal. */
export function Panel({ visible, onShow, onDismiss, overlay, ...layout }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={layout.title}
      visible={visible ?? true}
      onRequestClose={layout.onClose}
      onShow={onShow}
      onDismiss={onDismiss}
    >
      <PanelLayout {...layout} />
      {overlay}
      <ModalToastHost />
    </Modal>
  );
}

/** A panel for another panel's `overlay`. iOS freezes when two nested modals close together, so there it has none. */
export function StackedPanel(props) {
  if (Platform.OS !== 'ios') return <Panel {...props} />;
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.stacked]}>
      <PanelLayout {...props} />
    </View>
  );
}

const places = StyleSheet.create({
  sheet: { alignItems: 'center', justifyContent: 'flex-end' },
  dialog: { alignItems: 'center', justifyContent: 'center' },
  drawer: { alignItems: 'flex-end' },
});

const shapes = StyleSheet.create({
  sheet: { maxWidth: 600, maxHeight: '94%', borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  dialog: { maxWidth: 480, maxHeight: '88%', borderRadius: radius.card },
  drawer: { maxWidth: 720, flex: 1 },
});

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.backdrop },
  panel: { zIndex: 1, width: '100%', backgroundColor: colors.card, overflow: 'hidden' },
  stacked: { zIndex: 2 },
  tall: { height: 680 },
  header: { paddingLeft: sizes.gutter, paddingRight: 6, paddingVertical: 8 },
  content: { gap: 12, paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter },
  fixed: { flexGrow: 1, flexShrink: 1, paddingBottom: 0 },
  footer: { paddingHorizontal: sizes.gutter, paddingVertical: 12, borderTopWidth: 1, borderColor: colors.line },
});

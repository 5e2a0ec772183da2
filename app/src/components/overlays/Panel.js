import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { colors, radius, sizes } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { useIsDesk } from '../layout/useIsDesk';
import { Text } from '../text/Text';

// The window's own insets, since an overlay also covers the tab bar.
export const windowInsets = initialWindowMetrics?.insets ?? { top: 0, bottom: 0 };

// On the web a click would bubble out of the modal, to a row or card that holds it.
const keepClickInside = Platform.select({ web: (event) => event.stopPropagation() });

// The modal itself is not animated: iOS refuses to present one while another is still sliding away.
function useRise() {
  const [offset] = useState(() => new Animated.Value(Platform.OS === 'web' ? 0 : 80));
  useEffect(() => {
    if (Platform.OS !== 'web') Animated.timing(offset, { toValue: 0, duration: 180, useNativeDriver: true }).start();
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}

/** What sheets and confirmations are drawn in: it rises from a phone's foot, and is a dialog or drawer on the desk. */
export function Panel({ title, onClose, onShow, footer, scroll = true, tall, drawer, children }) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const rise = useRise();
  const shape = isDesk ? (drawer ? 'drawer' : 'dialog') : 'sheet';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.window, places[shape], { paddingTop: windowInsets.top }]}>
        <Animated.View
          tabIndex={-1}
          onClick={keepClickInside}
          style={[styles.panel, shapes[shape], tall && styles.tall, rise, { paddingBottom: windowInsets.bottom }]}
        >
          <Row style={styles.header}>
            <Text variant="heading" level={2} grow>
              {title}
            </Text>
            <IconButton plain icon="close" label={t('action.close')} onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView
              tabIndex={Platform.select({ web: 0 })}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fixed]}>{children}</View>
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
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
  tall: { height: 680 },
  header: { paddingLeft: sizes.gutter, paddingRight: 6, paddingVertical: 8 },
  content: { gap: 12, paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter },
  fixed: { flexGrow: 1, flexShrink: 1, paddingBottom: 0 },
  footer: { paddingHorizontal: sizes.gutter, paddingVertical: 12, borderTopWidth: 1, borderColor: colors.line },
});

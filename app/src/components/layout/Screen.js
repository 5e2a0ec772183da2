import { useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { ScreenContext } from './ScreenContext';
import { ScreenHeader } from './ScreenHeader';
import { useIsDesk } from './breakpoints';

const MAX_WIDTHS = { form: 720, page: 1360, full: '100%' };
const FOOTER_PADDING = 12;

/** Spins for the user's own pull only, not for reads in the background. A browser has no such gesture. */
export function usePullToRefresh(onRefresh) {
  const [isPulled, setPulled] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  function refresh() {
    setPulled(true);
    Promise.resolve(onRefresh()).finally(() => setPulled(false));
  }
  return <RefreshControl refreshing={isPulled} onRefresh={refresh} tintColor={colors.navy} colors={[colors.navy]} />;
}

/** The frame of every screen. Pass `scroll={false}` when a list inside it does the scrolling. */
export function Screen({ width = 'page', scroll = true, onRefresh, footer, children, ...header }) {
  const { onBack, onTitle, strip } = useContext(ScreenContext);
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const refreshControl = usePullToRefresh(onRefresh);
  const column = [
    styles.column,
    { maxWidth: MAX_WIDTHS[width], paddingHorizontal: isDesk ? sizes.deskGutter : sizes.gutter },
  ];
  const bottomInset = footer ? 0 : insets.bottom;
  const footerPadding = { paddingBottom: Math.max(insets.bottom, FOOTER_PADDING) };
  // On the desk, the bottom of the window is too far from the last field of a short form.
  const isFooterInline = isDesk && scroll && width === 'form' && Boolean(footer);

  useEffect(() => {
    onTitle?.(header.title);
  }, [onTitle, header.title]);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard covers the home indicator, so the inset for it is not needed above the keyboard.
      keyboardVerticalOffset={Math.min(FOOTER_PADDING - insets.bottom, 0)}
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ScreenHeader onBack={onBack} {...header} style={[column, isDesk ? styles.deskHeader : styles.header]} />
      <View style={[column, styles.content]}>
        {strip}
        {/* Gives a gap below the strip only while it shows. */}
        <View />
      </View>
      {scroll ? (
        <FormScrollView
          tabIndex={Platform.select({ web: 0 })}
          refreshControl={refreshControl}
          style={isFooterInline && styles.contentHeight}
          contentContainerStyle={[column, styles.content, { paddingBottom: 24 + bottomInset }]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[column, styles.content, styles.fixed, { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {isFooterInline && (
        <View style={[column, footerPadding]}>
          <View style={styles.footer}>{footer}</View>
        </View>
      )}
      {Boolean(footer) && !isFooterInline && (
        <View style={[styles.footer, styles.pinnedFooter, footerPadding]}>
          <View style={column}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  header: { paddingTop: 16, paddingBottom: 12, minHeight: 72 },
  deskHeader: { paddingTop: 22, paddingBottom: 16, minHeight: 82 },
  content: { gap: 12 },
  fixed: { flex: 1 },
  contentHeight: { flexGrow: 0 },
  footer: { paddingTop: FOOTER_PADDING, borderTopWidth: 1, borderColor: colors.line },
  pinnedFooter: { backgroundColor: colors.card },
});

import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Row, ScreenContext, Sheet, Stack } from '../../../components';
import { useMarkRecordRead } from '../../../hooks/notifications';
import { consolePages } from '../../../navigation/consolePages';
import { colors } from '../../../theme';
import { PageLinks } from './PageLinks';
import { TopBar } from './TopBar';

// The narrowest tablet, held upright.
const SIDEBAR_FROM = 744;
// Fits the longest page name and its count on one line.
const SIDEBAR_WIDTH = 264;

export function ConsoleFrame({ route, children }) {
  const { t } = useTranslation('staff');
  const context = useContext(ScreenContext);
  const hasSidebar = useWindowDimensions().width >= SIDEBAR_FROM;
  const [isMenuOpen, setMenuOpen] = useState(false);
  // NotificationWatcher does this too, but is not mounted for staff without a company.
  useMarkRecordRead(route.params?.id);
  const { parent } = consolePages[route.name];
  const links = <PageLinks current={parent ?? route.name} onOpen={() => setMenuOpen(false)} />;

  return (
    <Stack gap={0} grow>
      <TopBar onMenu={hasSidebar ? undefined : () => setMenuOpen(true)} />
      <Row gap={0} align="stretch" grow>
        {hasSidebar ? (
          <ScrollView style={styles.sidebar}>{links}</ScrollView>
        ) : (
          <Sheet open={isMenuOpen} title={t('title')} onClose={() => setMenuOpen(false)}>
            {links}
          </Sheet>
        )}
        <ScreenContext value={{ ...context, onBack: parent && context.onBack }}>{children}</ScreenContext>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    flexGrow: 0,
    width: SIDEBAR_WIDTH,
    padding: 14,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});

import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Row, ScreenContext, Sheet, Stack, useIsDesk, useIsPhone } from '../../../components';
import { useMarkRecordRead } from '../../../hooks/notifications';
import { consolePages } from '../../../navigation/consolePages';
import { colors, sizes } from '../../../theme';
import { PageLinks } from './PageLinks';
import { TopBar } from './TopBar';

export function ConsoleFrame({ route, children }) {
  const { t } = useTranslation('staff');
  const context = useContext(ScreenContext);
  const { parent, hasTwoColumns } = consolePages[route.name];
  const isDesk = useIsDesk();
  const isPhone = useIsPhone();
  const hasSidebar = hasTwoColumns ? isDesk : !isPhone;
  const [isMenuOpen, setMenuOpen] = useState(false);
  // NotificationWatcher does this too, but is not mounted for staff without a company.
  useMarkRecordRead(route.params?.id);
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
    width: sizes.sidebar,
    padding: 14,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});

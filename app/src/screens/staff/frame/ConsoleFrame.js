import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, ScreenContext, Skeleton, Stack, useIsDesk } from '../../../components';
import { WebView } from '../../../device/WebView';
import { useEntryAddress } from '../../../hooks/consoleEntry';
import { consolePages } from '../../../navigation/consolePages';
import { useSession } from '../../../session/session';
import { sizes } from '../../../theme';
import { AccountMenu } from './AccountMenu';

function ConsoleView({ route }) {
  const { t } = useTranslation('staff');
  const gutter = useIsDesk() ? sizes.deskGutter : sizes.gutter;
  const path = consolePages[route.name].path.replace(':id', route.params?.id);
  const { address, error, retry } = useEntryAddress(path ? `/staff/${path}` : '/staff');
  if (!address) return error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton />;
  return (
    <Stack grow style={{ marginHorizontal: -gutter }}>
      <WebView path={address} title={t('title')} />
    </Stack>
  );
}

/** In the phone app a console page is the web build's, in a WebView. Only the one in view signs in. */
export function ConsoleFrame({ route, navigation }) {
  const { t } = useTranslation('staff');
  const context = useContext(ScreenContext);
  const hasCompany = useSession(({ company }) => Boolean(company));
  return (
    <ScreenContext value={{ ...context, onBack: navigation.canGoBack() ? context.onBack : undefined }}>
      <Screen scroll={false} width="full" title={t('title')} accessory={!hasCompany && <AccountMenu />}>
        {context.isFocused && <ConsoleView route={route} />}
      </Screen>
    </ScreenContext>
  );
}

import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { useSession } from '../../../session/session';
import { ConsoleFrame } from './ConsoleFrame';

function StaffOnly({ navigation }) {
  const { t } = useTranslation('staff');
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="lock-closed"
        title={t('staffOnly.title')}
        message={t('staffOnly.message')}
        action={{ label: t('staffOnly.action'), onPress: () => navigation.navigate('Home') }}
      />
    </Screen>
  );
}

/** Makes a screen of the Staff Console from a page that is written like any other screen. */
export const inConsole = (Page) =>
  function ConsoleScreen(screen) {
    const isStaff = useSession(({ user }) => user?.staff);
    if (!isStaff) return <StaffOnly {...screen} />;
    return (
      <ConsoleFrame {...screen}>
        <Page {...screen} />
      </ConsoleFrame>
    );
  };

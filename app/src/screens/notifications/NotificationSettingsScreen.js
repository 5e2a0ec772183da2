import { useTranslation } from 'react-i18next';
import { MUTABLE_KINDS } from '#domain/notificationKinds.js';
import { Card, Screen, SwitchField, Text } from '../../components';
import { useNotificationKinds } from '../../hooks/notifications';
import { useRole } from '../../navigation/useRole';
import { useSession } from '../../session/session';
import { EmailPrompt } from './EmailPrompt';
import { PushPrompt } from './PushPrompt';

// A kind that is not named here can reach anyone.
const REACHES = {
  requests: ['owner', 'supplier', 'crew'],
  quotes: ['owner', 'supplier'],
  orders: ['owner', 'supplier', 'crew'],
  invoices: ['owner', 'supplier'],
  freight: ['owner', 'supplier', 'forwarder', 'charterer'],
  charter: ['owner', 'charterer'],
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { roles } = useRole();
  const isStaff = useSession(({ user }) => user?.staff);
  const { isOn, turn } = useNotificationKinds();
  const kinds = MUTABLE_KINDS.filter((kind) => REACHES[kind]?.some((role) => roles.includes(role)) ?? true);

  return (
    <Screen overline={t('profile:menu.Profile')} title={t('settings.title')} width="form">
      <PushPrompt />
      <EmailPrompt />
      <Text tone="soft">{t('settings.help')}</Text>
      <Card gap={4}>
        {kinds.map((kind) => (
          <SwitchField
            key={kind}
            label={t(`kind.${kind}`)}
            hint={t(kind === 'support' && isStaff ? 'kindNote.staffSupport' : `kindNote.${kind}`)}
            value={isOn(kind)}
            onChange={(value) => turn(kind, value)}
          />
        ))}
      </Card>
    </Screen>
  );
}

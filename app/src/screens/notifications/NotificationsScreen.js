import { useTranslation } from 'react-i18next';
import { ageText, Badge, Chips, joinFacts, ListRow, RecordList, Screen, Text, Toolbar } from '../../components';
import { useMarkAllRead, useNotifications, useOpenNotification } from '../../hooks/notifications';
import { EmailPrompt } from './EmailPrompt';
import { PushPrompt } from './PushPrompt';

const ICONS = {
  requests: 'document-text',
  quotes: 'pricetags',
  orders: 'cube',
  invoices: 'receipt',
  messages: 'chatbubble',
  freight: 'airplane',
  charter: 'compass',
  support: 'help-buoy',
  account: 'person',
};

export function NotificationsScreen({ route, navigation }) {
  const { t } = useTranslation('notifications');
  const isUnreadOnly = route.params?.show === 'unread';
  const list = useNotifications({ unread: isUnreadOnly || undefined });
  const open = useOpenNotification();
  const markAllRead = useMarkAllRead();
  const unread = list.data?.unread;

  const show = (value) => navigation.setParams({ show: value === 'unread' ? value : undefined });
  const settings = {
    label: t('settings.action'),
    icon: 'options',
    onPress: () => navigation.navigate('NotificationSettings'),
  };
  const markOf = ({ readAt }) => !readAt && <Badge tone="navy" label={t('status.new')} />;
  const empty = isUnreadOnly
    ? {
        icon: 'checkmark-done',
        title: t('allRead.title'),
        message: t('allRead.message'),
        secondary: { label: t('allRead.action'), onPress: () => show('all') },
      }
    : {
        icon: 'notifications',
        title: t('empty.title'),
        message: t('empty.message'),
        secondary: { ...settings, label: t('empty.action') },
      };

  return (
    <Screen
      scroll={false}
      overline={list.data && t('unreadCount', { count: unread })}
      title={t('menu.Notifications')}
      actions={[
        unread > 0 && {
          label: t('markAllRead'),
          icon: 'checkmark-done',
          onPress: () => markAllRead.send(list.items[0]?.id),
        },
        settings,
      ]}
    >
      <PushPrompt />
      <EmailPrompt />
      <Toolbar>
        <Chips
          label={t('show')}
          options={[
            { value: 'all', label: t('list.all') },
            { value: 'unread', label: t('unread'), count: unread },
          ]}
          value={isUnreadOnly ? 'unread' : 'all'}
          onChange={show}
        />
      </Toolbar>
      <RecordList
        label={t('menu.Notifications')}
        list={list}
        empty={empty}
        onOpen={open}
        renderRow={(notification) => (
          <ListRow
            icon={ICONS[notification.kind]}
            tone={notification.readAt ? undefined : 'navy'}
            overline={joinFacts(!notification.readAt && t('status.new'), ageText(notification.createdAt))}
            title={notification.title}
            subtitle={notification.body}
            onPress={() => open(notification)}
          />
        )}
        columns={[
          { title: t('column.what'), flex: 1, render: ({ title }) => title, note: ({ body }) => body },
          { title: t('column.kind'), width: 170, render: ({ kind }) => t(`kind.${kind}`) },
          {
            title: t('column.when'),
            width: 130,
            render: ({ createdAt }) => <Text tone="soft">{ageText(createdAt)}</Text>,
          },
          {
            title: t('column.state'),
            width: 80,
            align: 'right',
            render: (item) => markOf(item) || <Text tone="soft">{t('read')}</Text>,
          },
        ]}
      />
    </Screen>
  );
}

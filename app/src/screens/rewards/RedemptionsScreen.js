import { useTranslation } from 'react-i18next';
import { Button, dayText, joinFacts, ListRow, RecordList, Row, Screen, Text } from '../../components';
import { useCancelRedemption, useRedemptions } from '../../hooks/rewards';
import { RecordStatus } from '../../offline/RecordStatus';
import { pointsText } from './pointsText';

function CancelButton({ redemption }) {
  const { t } = useTranslation('rewards');
  const cancelRedemption = useCancelRedemption();
  const { name, cost } = redemption;
  const question = {
    title: t('cancel.question', { name }),
    message: t('cancel.message', { points: pointsText(cost) }),
    confirmLabel: t('cancel.confirm'),
    destructive: true,
  };
  return (
    <Button
      kind="link"
      compact
      label={t('action.cancel')}
      aria-label={`${t('action.cancel')} ${name}`}
      onPress={() => cancelRedemption(question, redemption)}
    />
  );
}

const RedemptionStatusCell = ({ redemption }) => (
  <Row gap={16}>
    {redemption.actions.includes('cancel') && <CancelButton redemption={redemption} />}
    <RecordStatus record={redemption} />
  </Row>
);

export function RedemptionRow({ redemption }) {
  const { t } = useTranslation('rewards');
  const { name, cost, at, note, actions } = redemption;
  return (
    <ListRow
      icon="gift"
      title={name}
      subtitle={joinFacts(pointsText(cost), dayText(at))}
      trailing={<RecordStatus record={redemption} />}
    >
      {Boolean(note) && (
        <Text tone="soft" selectable>
          {note}
        </Text>
      )}
      {actions.includes('cancel') && (
        <Row gap={16}>
          <Text variant="small" grow>
            {t('redeemed.waiting')}
          </Text>
          <CancelButton redemption={redemption} />
        </Row>
      )}
    </ListRow>
  );
}

export function RedemptionsScreen({ navigation }) {
  const { t } = useTranslation('rewards');
  return (
    <Screen scroll={false} overline={t('menu.Rewards')} title={t('redeemed.title')}>
      <RecordList
        label={t('redeemed.title')}
        list={useRedemptions()}
        renderRow={(redemption) => <RedemptionRow redemption={redemption} />}
        columns={[
          { title: t('console.reward'), flex: 2, render: ({ name }) => name, note: ({ cost }) => pointsText(cost) },
          {
            title: t('redeemed.note'),
            flex: 3,
            render: ({ note, status }) => (
              <Text tone="soft" selectable>
                {status === 'requested' ? t('redeemed.waiting') : note}
              </Text>
            ),
          },
          { title: t('day'), width: 120, render: ({ at }) => dayText(at) },
          {
            title: t('console.status'),
            width: 180,
            align: 'right',
            render: (redemption) => <RedemptionStatusCell redemption={redemption} />,
          },
        ]}
        empty={{
          icon: 'gift',
          title: t('redeemed.emptyTitle'),
          message: t('redeemed.emptyMessage'),
          action: { label: t('redeemed.browse'), onPress: () => navigation.popTo('Rewards') },
        }}
      />
    </Screen>
  );
}

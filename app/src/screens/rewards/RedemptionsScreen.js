import { useTranslation } from 'react-i18next';
import { Button, dayText, joinFacts, ListRow, RecordList, Row, Screen, Text } from '../../components';
import { useCancelRedemption, useRedemptions } from '../../hooks/rewards';
import { RecordStatus } from '../bids/RecordStatus';
import { pointsText } from './pointsText';

export function RedemptionRow({ redemption }) {
  const { t } = useTranslation('rewards');
  const cancelRedemption = useCancelRedemption();
  const { name, cost, at, note, actions } = redemption;
  const question = {
    title: t('cancel.question', { name }),
    message: t('cancel.message', { points: pointsText(cost) }),
    confirmLabel: t('cancel.confirm'),
    destructive: true,
  };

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
          <Button
            kind="link"
            compact
            label={t('action.cancel')}
            aria-label={`${t('action.cancel')} ${name}`}
            onPress={() => cancelRedemption(question, redemption)}
          />
        </Row>
      )}
    </ListRow>
  );
}

export function RedemptionsScreen({ navigation }) {
  const { t } = useTranslation('rewards');
  return (
    <Screen scroll={false} width="form" overline={t('menu.Rewards')} title={t('redeemed.title')}>
      <RecordList
        label={t('redeemed.title')}
        list={useRedemptions()}
        renderRow={(redemption) => <RedemptionRow redemption={redemption} />}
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

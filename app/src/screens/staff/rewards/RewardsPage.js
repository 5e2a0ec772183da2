import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Chips, dayText, joinFacts, numberText, RecordList, Screen, StatusBadge } from '../../../components';
import { useWorkCounts } from '../../../hooks/staff';
import { useAllRedemptions, useAllRewards } from '../../../hooks/staffRewards';
import { pointsText } from '../../rewards/pointsText';
import { WaitingTime } from '../WaitingTime';
import { RedemptionDrawer } from './RedemptionDrawer';
import { RewardSheet } from './RewardSheet';

const costColumn = (t) => ({
  title: t('cost'),
  width: 80,
  align: 'right',
  mono: true,
  render: ({ cost }) => numberText(cost),
});

function RedemptionList({ status, ...list }) {
  const { t } = useTranslation('rewards');
  const state = (redemption) =>
    redemption.status === 'requested' ? (
      <WaitingTime since={redemption.at} />
    ) : (
      <StatusBadge status={redemption.status} />
    );
  return (
    <RecordList
      {...list}
      label={t('console.all')}
      list={useAllRedemptions(status)}
      card={(redemption) => ({
        icon: 'gift',
        title: redemption.name,
        subtitle: joinFacts(redemption.companyName, pointsText(redemption.cost)),
        trailing: state(redemption),
      })}
      columns={[
        { title: t('console.reward'), flex: 2, render: ({ name }) => name, note: ({ at }) => dayText(at) },
        {
          title: t('console.user'),
          flex: 2,
          render: ({ userName }) => userName,
          note: ({ companyName }) => companyName,
        },
        costColumn(t),
        { title: t('console.status'), width: 130, align: 'right', render: state },
      ]}
    />
  );
}

function RewardList(list) {
  const { t } = useTranslation('rewards');
  const state = ({ onOffer }) => (
    <Badge label={t(onOffer ? 'console.onOffer' : 'console.hidden')} tone={onOffer ? 'green' : 'grey'} />
  );
  return (
    <RecordList
      {...list}
      label={t('console.catalogue')}
      card={(reward) => ({
        icon: 'gift',
        title: reward.name,
        subtitle: pointsText(reward.cost),
        trailing: state(reward),
      })}
      columns={[
        { title: t('console.reward'), render: ({ name }) => name, note: ({ description }) => description },
        costColumn(t),
        { title: t('console.status'), width: 130, align: 'right', render: state },
      ]}
    />
  );
}

export function RewardsPage({ route, navigation }) {
  const { t } = useTranslation('rewards');
  const { view = 'requested', id: openId } = route.params ?? {};
  const [edited, setEdited] = useState(null);
  const rewards = useAllRewards();
  const waitingCount = useWorkCounts().redemption;
  const add = { label: t('console.add'), icon: 'add', onPress: () => setEdited({}) };
  const hasNoRewards = rewards.data?.total === 0;
  const noRewards = { icon: 'gift', title: t('console.emptyTitle'), message: t('console.emptyMessage'), action: add };
  const noneWaiting = {
    icon: 'checkmark-done',
    title: t('console.noneWaitingTitle'),
    message: t('console.noneWaitingMessage'),
  };

  return (
    <Screen
      scroll={false}
      overline={t('console.overline')}
      title={t('console.title')}
      actions={[!hasNoRewards && { ...add, primary: true }]}
    >
      <Chips
        label={t('console.view')}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
        options={[
          { value: 'requested', label: t('console.requested'), count: waitingCount || undefined },
          { value: 'all', label: t('console.all') },
          { value: 'catalogue', label: t('console.catalogue') },
        ]}
      />
      {view === 'catalogue' ? (
        <RewardList list={rewards} empty={noRewards} onOpen={setEdited} />
      ) : (
        <RedemptionList
          status={view === 'all' ? undefined : 'requested'}
          empty={hasNoRewards ? noRewards : noneWaiting}
          onOpen={({ id }) => navigation.setParams({ id })}
        />
      )}
      {openId && <RedemptionDrawer key={openId} id={openId} onClose={() => navigation.setParams({ id: undefined })} />}
      {edited && (
        <RewardSheet
          reward={edited}
          onSaved={() => navigation.setParams({ view: 'catalogue' })}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}

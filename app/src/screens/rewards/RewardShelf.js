import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  ListRow,
  Loaded,
  Notice,
  ProgressBar,
  Row,
  Section,
  Stack,
  Text,
  toast,
  useIsDesk,
} from '../../components';
import { useRedeem, useRewards } from '../../hooks/rewards';
import { pointsText } from './pointsText';

function RewardRow({ reward, balance }) {
  const { t } = useTranslation('rewards');
  const isDesk = useIsDesk();
  const redeemReward = useRedeem();
  const { name, description, cost } = reward;
  const isWithinReach = cost <= balance;

  async function redeem() {
    const question = {
      title: t('redeem.question', { name }),
      message: t('redeem.message'),
      facts: [
        { label: t('cost'), value: pointsText(cost), strong: true },
        { label: t('redeem.left'), value: pointsText(balance - cost) },
      ],
      confirmLabel: t('redeem.action'),
    };
    if ((await redeemReward(question, reward))?.status === 'sent') toast.success(t('redeem.done'));
  }

  return (
    <ListRow
      icon="gift"
      tone={isWithinReach ? 'navy' : undefined}
      overline={pointsText(cost)}
      title={name}
      subtitle={isDesk && description}
      trailing={
        isWithinReach && (
          <Button
            kind="secondary"
            compact
            label={t('redeem.action')}
            aria-label={`${t('redeem.action')} ${name}`}
            onPress={redeem}
          />
        )
      }
    >
      {!isDesk && Boolean(description) && <Text variant="small">{description}</Text>}
      {!isWithinReach && (
        <Row gap={12}>
          <Stack grow>
            <ProgressBar label={name} value={Math.max(balance, 0)} max={cost} />
          </Stack>
          <Text variant="small">{t('redeem.toGo', { points: pointsText(cost - balance) })}</Text>
        </Row>
      )}
    </ListRow>
  );
}

export function RewardShelf({ balance }) {
  const { t } = useTranslation('rewards');
  const rewards = useRewards();
  return (
    <Section title={t('redeem.title')}>
      <Loaded query={{ ...rewards, isOutdated: false }}>
        {() =>
          rewards.total === 0 ? (
            <Notice tone="grey" icon="gift" title={t('redeem.emptyTitle')}>
              {t('redeem.emptyMessage')}
            </Notice>
          ) : (
            <ListCard>
              {rewards.items.map((reward) => (
                <RewardRow key={reward.id} reward={reward} balance={balance} />
              ))}
            </ListCard>
          )
        }
      </Loaded>
      {rewards.hasMore && <Button kind="secondary" label={t('list.more')} onPress={rewards.loadMore} />}
    </Section>
  );
}

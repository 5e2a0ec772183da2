import { useTranslation } from 'react-i18next';
import { POINTS } from '#domain/points.js';
import {
  Card,
  Columns,
  Facts,
  Grid,
  ListCard,
  LoadedScreen,
  Notice,
  Screen,
  Section,
  StatTile,
  Text,
} from '../../components';
import { balanceAfter, useLeaderboard, usePointsHistory, useRedemptions } from '../../hooks/rewards';
import { RankRow } from './LeaderboardScreen';
import { EntryRow } from './PointsHistoryScreen';
import { pointsText, rankText, signedText } from './pointsText';
import { RedemptionRow } from './RedemptionsScreen';
import { RewardShelf } from './RewardShelf';

const GLANCE = { pageSize: 5 };

function Glance({ title, onSeeAll, children }) {
  const { t } = useTranslation('rewards');
  if (children.length === 0) return null;
  return (
    <Section title={title} action={{ label: t('seeAll'), 'aria-label': `${t('seeAll')}: ${title}`, onPress: onSeeAll }}>
      <ListCard>{children}</ListCard>
    </Section>
  );
}

function HowToEarn({ onInvite }) {
  const { t } = useTranslation('rewards');
  const ways = Object.entries(POINTS).map(([action, points]) => ({
    label: t(`earn.${action}`),
    value: signedText(points, '+'),
    mono: true,
  }));
  return (
    <Section title={t('earn.title')} action={{ label: t('earn.invite'), onPress: onInvite }}>
      <Card>
        <Facts items={ways} />
        <Text variant="small">{t('earn.terms')}</Text>
      </Card>
    </Section>
  );
}

/** The leaders, and below them the user's company if it is not among them. */
function withOwnRank({ items, data }) {
  const isListed = items.some(({ companyId }) => companyId === data.own.companyId);
  return items.length === 0 || isListed ? items : [...items, data.own];
}

export function RewardsScreen({ navigation }) {
  const { t } = useTranslation('rewards');
  const history = usePointsHistory(GLANCE);
  const leaders = useLeaderboard({ ...GLANCE, period: 'month' });
  const redemptions = useRedemptions();
  const balance = balanceAfter(history.data?.balance, redemptions.items);
  const own = leaders.data?.own;
  const open = (screen) => () => navigation.navigate(screen);
  const refresh = () => Promise.all([history, leaders, redemptions].map((query) => query.refetch()));

  const side = (
    <>
      <Glance title={t('board.title')} onSeeAll={open('Leaderboard')}>
        {withOwnRank(leaders).map((row) => (
          <RankRow key={row.companyId} row={row} own={own} />
        ))}
      </Glance>
      <HowToEarn onInvite={open('Referral')} />
    </>
  );

  return (
    <LoadedScreen query={history} title={t('menu.Rewards')}>
      {() => (
        <Screen overline={t('overline')} title={t('menu.Rewards')} onRefresh={refresh}>
          <Columns side={side}>
            <Grid gap={10}>
              <StatTile
                icon="trophy"
                label={t('balance')}
                value={signedText(balance)}
                note={t('toSpend')}
                onPress={open('PointsHistory')}
              />
              <StatTile
                icon="podium"
                label={t('board.rank')}
                value={own?.rank ? rankText(own.rank) : '–'}
                note={own && t('board.thisMonth', { points: pointsText(own.points) })}
                onPress={open('Leaderboard')}
              />
            </Grid>
            {balance < 0 && <Notice>{t('belowZero')}</Notice>}
            <RewardShelf balance={balance} />
            <Glance title={t('redeemed.title')} onSeeAll={open('Redemptions')}>
              {redemptions.items.slice(0, 2).map((redemption) => (
                <RedemptionRow key={redemption.id} redemption={redemption} />
              ))}
            </Glance>
            <Glance title={t('history.title')} onSeeAll={open('PointsHistory')}>
              {history.items.map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </Glance>
          </Columns>
        </Screen>
      )}
    </LoadedScreen>
  );
}

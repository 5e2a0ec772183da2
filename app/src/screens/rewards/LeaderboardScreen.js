import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LEADERBOARD_PERIODS } from '#domain/points.js';
import {
  Card,
  Chips,
  numberText,
  ProgressBar,
  RecordList,
  Row,
  Screen,
  Stack,
  Text,
  useIsPhone,
} from '../../components';
import { useLeaderboard } from '../../hooks/rewards';
import { colors, radius, tones } from '../../theme';

const PODIUM = 3;

/** With `maxPoints`, a bar compares the row's points with the leader's. */
export function RankRow({ row: { rank, companyId, name, points }, own, maxPoints }) {
  const { t } = useTranslation('rewards');
  const isOwn = companyId === own.companyId;
  const isOnPodium = rank !== null && rank <= PODIUM;
  return (
    <Row gap={12} style={[styles.row, isOwn && styles.own]}>
      <View style={[styles.rank, isOnPodium && styles.podium]}>
        <Text variant="small" mono strong tone={isOnPodium ? 'inverse' : 'ink'}>
          {rank ? numberText(rank) : '–'}
        </Text>
      </View>
      <Stack gap={0} grow>
        <Text strong lines={2}>
          {name}
        </Text>
        {isOwn && (
          <Text variant="small" tone="navy">
            {t('board.own')}
          </Text>
        )}
      </Stack>
      {maxPoints > 0 && (
        <Stack grow>
          <ProgressBar label={name} value={points} max={maxPoints} />
        </Stack>
      )}
      <Text mono strong align="right" style={maxPoints > 0 && styles.points}>
        {numberText(points)}
      </Text>
    </Row>
  );
}

export function LeaderboardScreen({ route, navigation }) {
  const { t } = useTranslation('rewards');
  const period = route.params?.period ?? 'month';
  const board = useLeaderboard({ period });
  const own = board.data?.own;
  const maxPoints = useIsPhone() ? undefined : board.items[0]?.points;

  return (
    <Screen
      scroll={false}

      overline={t('board.overline')}
      title={t('board.title')}
      footer={
        own && (
          <Card flush role="group" aria-label={t('board.ownRank')}>
            <RankRow row={own} own={own} maxPoints={maxPoints} />
          </Card>
        )
      }
    >
      <Chips
        label={t('board.period')}
        options={LEADERBOARD_PERIODS.map((value) => ({ value, label: t(`board.${value}`) }))}
        value={period}
        onChange={(chosen) => navigation.setParams({ period: chosen })}
      />
      <RecordList
        label={t('board.title')}
        list={board}
        keyOf={({ companyId }, index) => `${index}:${companyId}`}
        renderRow={(row) => <RankRow row={row} own={own} maxPoints={maxPoints} />}
        empty={{
          icon: 'podium',
          title: t('board.emptyTitle'),
          message: t('board.emptyMessage'),
          action: { label: t('earn.invite'), onPress: () => navigation.navigate('Referral') },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 14, paddingVertical: 8 },
  own: { backgroundColor: tones.navy.ground },
  rank: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  points: { width: 80 },
  podium: { backgroundColor: colors.navy },
});

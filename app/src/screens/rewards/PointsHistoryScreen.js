import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dayText, joinFacts, ListRow, RecordList, Screen, shortDayText, Text } from '../../components';
import { usePointsHistory } from '../../hooks/rewards';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { pointsText, signedText } from './pointsText';

const ICONS = {
  quote_sent: 'pricetags',
  order_placed: 'cube',
  delivery_completed: 'checkmark-done',
  review: 'star',
  referral_qualified: 'person-add',
  redemption: 'gift',
};

export function EntryRow({ entry: { action, points, subject, at, takenBackAt, linkedType, linkedId } }) {
  const { t } = useTranslation('rewards');
  const openRecord = useOpenRecord();
  const undone =
    takenBackAt && t(points > 0 ? 'history.takenBack' : 'history.givenBack', { day: shortDayText(takenBackAt) });
  const tone = points > 0 ? 'green' : 'ink';
  return (
    <ListRow
      icon={ICONS[action]}
      title={t(`history.${action}`)}
      subtitle={joinFacts(subject, dayText(at), undone)}
      onPress={linkedType && (() => openRecord(linkedType, linkedId))}
      trailing={
        <Text mono strong tone={undone ? 'faint' : tone} style={undone && styles.struck}>
          {signedText(points, '+')}
        </Text>
      }
    />
  );
}

export function PointsHistoryScreen({ navigation }) {
  const { t } = useTranslation('rewards');
  const history = usePointsHistory();
  return (
    <Screen
      scroll={false}
      width="form"
      overline={history.data && pointsText(history.data.balance)}
      title={t('history.title')}
    >
      <RecordList
        label={t('history.title')}
        list={history}
        renderRow={(entry) => <EntryRow entry={entry} />}
        empty={{
          icon: 'trophy',
          title: t('history.emptyTitle'),
          message: t('history.emptyMessage'),
          action: { label: t('earn.invite'), onPress: () => navigation.navigate('Referral') },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });

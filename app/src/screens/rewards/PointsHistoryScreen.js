import { t as translate } from 'i18next';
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

const formatAction = ({ action, linkedType }) => translate(`rewards:history.${action}`, { context: linkedType });

const formatReversal = ({ points, takenBackAt }) =>
  takenBackAt &&
  translate(points > 0 ? 'rewards:history.takenBack' : 'rewards:history.givenBack', { day: shortDayText(takenBackAt) });

function EntryPoints({ entry: { points, takenBackAt } }) {
  const tone = points > 0 ? 'green' : 'ink';
  return (
    <Text mono strong tone={takenBackAt ? 'faint' : tone} style={takenBackAt && styles.struck}>
      {signedText(points, '+')}
    </Text>
  );
}

export function EntryRow({ entry }) {
  const openRecord = useOpenRecord();
  return (
    <ListRow
      icon={ICONS[entry.action]}
      title={formatAction(entry)}
      subtitle={joinFacts(entry.subject, dayText(entry.at), formatReversal(entry))}
      onPress={entry.linkedType && (() => openRecord(entry.linkedType, entry.linkedId))}
      trailing={<EntryPoints entry={entry} />}
    />
  );
}

export function PointsHistoryScreen({ navigation }) {
  const { t } = useTranslation('rewards');
  const history = usePointsHistory();
  const openRecord = useOpenRecord();
  return (
    <Screen
      scroll={false}

      overline={history.data && pointsText(history.data.balance)}
      title={t('history.title')}
    >
      <RecordList
        label={t('history.title')}
        list={history}
        renderRow={(entry) => <EntryRow entry={entry} />}
        onOpen={({ linkedType, linkedId }) => linkedType && openRecord(linkedType, linkedId)}
        columns={[
          { title: t('history.action'), flex: 2, render: formatAction, note: formatReversal },
          { title: t('history.subject'), flex: 3, render: ({ subject }) => subject },
          { title: t('day'), width: 120, render: ({ at }) => dayText(at) },
          { title: t('history.points'), width: 90, align: 'right', render: (entry) => <EntryPoints entry={entry} /> },
        ]}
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

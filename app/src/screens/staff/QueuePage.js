import { useTranslation } from 'react-i18next';
import { WORK_TYPES } from '#domain/schemas/staff.js';
import { Badge, Chips, joinFacts, RecordList, Screen, timeText } from '../../components';
import { useWorkCounts, useWorkQueue } from '../../hooks/staff';
import { consolePages } from '../../navigation/consolePages';
import { SetupChecklist } from './SetupChecklist';
import { WaitingTime } from './WaitingTime';

const pageFor = (type) => Object.keys(consolePages).find((name) => consolePages[name].work?.includes(type));

const formatSlot = ({ slot }) => slot && timeText(slot);

export function QueuePage({ route, navigation }) {
  const { t } = useTranslation('staff');
  const type = route.params?.type;
  const queue = useWorkQueue(type);
  const counts = useWorkCounts();
  const types = WORK_TYPES.filter((each) => counts[each] > 0 || each === type);

  function open(work) {
    const name = pageFor(work.type);
    navigation.navigate(consolePages[name].record ?? name, { id: work.id });
  }

  return (
    <Screen scroll={false} overline={t('queue.overline')} title={t('queue.title')}>
      <SetupChecklist isCompact={types.length > 0} navigation={navigation} />
      {types.length > 0 && (
        <Chips
          label={t('queue.kind')}
          value={type}
          onChange={(value) => navigation.setParams({ type: value })}
          options={[
            { value: undefined, label: t('list.all') },
            ...types.map((value) => ({ value, label: t(`work.${value}_other`), count: counts[value] })),
          ]}
        />
      )}
      <RecordList
        label={t('queue.title')}
        list={queue}
        keyOf={(work) => work.type + work.id}
        onOpen={open}
        empty={{ icon: 'checkmark-done', title: t('queue.emptyTitle'), message: t('queue.emptyMessage') }}
        card={(work) => ({
          icon: consolePages[pageFor(work.type)].icon,
          tone: work.type === 'dispute' ? 'red' : undefined,
          overline: t(`work.${work.type}_one`),
          title: work.title,
          subtitle: joinFacts(work.companyName, formatSlot(work)),
          trailing: <WaitingTime since={work.since} />,
        })}
        columns={[
          { title: t('queue.subject'), flex: 3, render: (work) => work.title, note: formatSlot },
          {
            title: t('queue.kind'),
            width: 130,
            render: (work) => (
              <Badge label={t(`work.${work.type}_one`)} tone={work.type === 'dispute' ? 'red' : 'grey'} />
            ),
          },
          { title: t('company'), flex: 2, render: (work) => work.companyName },
          { title: t('queue.since'), width: 130, align: 'right', render: (work) => <WaitingTime since={work.since} /> },
        ]}
      />
    </Screen>
  );
}

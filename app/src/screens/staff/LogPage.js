import { useTranslation } from 'react-i18next';
import { joinFacts, joinLines, ListRow, RecordList, Screen, timeText } from '../../components';
import { useStaffLog } from '../../hooks/staff';

const textKeyOf = ({ action }) => action.replace('.', ':log.');

export function LogRow({ entry }) {
  const { t } = useTranslation();
  return (
    <ListRow
      overline={joinFacts(timeText(entry.at), entry.by)}
      title={t(textKeyOf(entry))}
      subtitle={joinLines(joinFacts(entry.companyName, entry.subject), entry.note)}
    />
  );
}

export function LogPage() {
  const { t } = useTranslation('staff');
  return (
    <Screen scroll={false} overline={t('activity.overline')} title={t('activity.title')}>
      <RecordList
        label={t('activity.title')}
        list={useStaffLog()}
        empty={{ icon: 'reader', title: t('activity.emptyTitle'), message: t('activity.emptyMessage') }}
        renderRow={(entry) => <LogRow entry={entry} />}
        columns={[
          { title: t('activity.action'), flex: 3, render: (entry) => t(textKeyOf(entry)), note: (entry) => entry.note },
          {
            title: t('activity.about'),
            flex: 2,
            render: (entry) => entry.subject ?? entry.companyName,
            note: (entry) => entry.subject && entry.companyName,
          },
          { title: t('activity.by'), render: (entry) => entry.by },
          { title: t('activity.when'), width: 140, align: 'right', render: (entry) => timeText(entry.at) },
        ]}
      />
    </Screen>
  );
}

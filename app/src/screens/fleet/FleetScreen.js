import { useTranslation } from 'react-i18next';
import { countryName } from '#domain/countries.js';
import {
  joinFacts,
  numberText,
  RecordList,
  Screen,
  SearchField,
  StatusBadge,
  Toolbar,
  useSearch,
} from '../../components';
import { useVessels } from '../../hooks/fleet';
import { WaitingBadge } from '../../offline/WaitingBadge';

const statusOf = (vessel) => <WaitingBadge recordId={vessel.id} fallback={<StatusBadge status={vessel.status} />} />;

export function FleetScreen({ navigation }) {
  const { t } = useTranslation('fleet');
  const search = useSearch();
  const vessels = useVessels({ q: search.query });
  const add = () => navigation.navigate('AddVessel');

  const empty = search.query
    ? {
        icon: 'search',
        title: t('list.noMatchTitle'),
        message: t('list.noMatchMessage'),
        secondary: { label: t('list.showAll'), onPress: () => search.setText('') },
      }
    : {
        icon: 'boat',
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
        action: { label: t('list.addFirst'), onPress: add },
      };

  return (
    <Screen
      scroll={false}
      overline={vessels.data && t('list.count', { count: vessels.total })}
      title={t('menu.Fleet')}
      actions={[{ label: t('form.add'), icon: 'add', primary: true, onPress: add }]}
    >
      <Toolbar search={<SearchField label={t('list.search')} value={search.text} onChange={search.setText} />} />
      <RecordList
        label={t('menu.Fleet')}
        list={vessels}
        empty={empty}
        onOpen={({ id }) => navigation.navigate('EditVessel', { id })}
        card={(vessel) => ({
          icon: 'boat',
          title: vessel.name,
          subtitle: joinFacts(
            t(`type.${vessel.type}`),
            countryName(vessel.flag),
            t('vessel.dwtValue', { dwt: numberText(vessel.dwt) }),
          ),
          trailing: statusOf(vessel),
        })}
        columns={[
          {
            title: t('vessel.vessel'),
            flex: 2,
            render: (vessel) => vessel.name,
            note: (vessel) => t(`type.${vessel.type}`),
          },
          { title: t('vessel.imo'), mono: true, render: (vessel) => vessel.imo },
          { title: t('vessel.flag'), render: (vessel) => countryName(vessel.flag) },
          {
            title: t('vessel.dwtUnit'),
            width: 90,
            align: 'right',
            mono: true,
            render: (vessel) => numberText(vessel.dwt),
          },
          { title: t('vessel.status'), align: 'right', render: statusOf },
        ]}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { VESSEL_STATUSES } from '#domain/vessels.js';
import { Chips, RecordList, Screen, SearchField, Toolbar, useSearch } from '../../components';
import { useVessels } from '../../hooks/fleet';
import { useRole } from '../../navigation/useRole';
import { fleetCard, fleetColumns } from './fleetRows';

export function FleetScreen({ route, navigation }) {
  const { t } = useTranslation('fleet');
  const isOffice = useRole().role !== 'crew';
  const search = useSearch();
  const status = VESSEL_STATUSES.find((each) => each === route.params?.status);
  const setStatus = (chosen) => navigation.setParams({ status: chosen });
  const vessels = useVessels({ q: search.query, status });
  const counts = vessels.data?.counts;
  const size = counts && Object.values(counts).reduce((total, count) => total + count);
  const isFiltered = Boolean(search.query || status);

  const add = { label: t('form.add'), icon: 'add', onPress: () => navigation.navigate('AddVessel') };
  const importList = {
    label: t('import.title'),
    icon: 'cloud-upload',
    onPress: () => navigation.navigate('ImportFleet'),
  };

  function showAll() {
    search.setText('');
    setStatus(undefined);
  }

  const empty = isFiltered
    ? {
        icon: 'search',
        title: t('list.noMatchTitle'),
        message: t('list.noMatchMessage'),
        secondary: { label: t('list.showAll'), onPress: showAll },
      }
    : {
        icon: 'boat',
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
        action: { ...add, label: t('list.addFirst') },
        secondary: importList,
      };

  return (
    <Screen
      scroll={false}
      overline={counts && t('list.count', { count: size })}
      title={t('menu.Fleet')}
      actions={isOffice ? [size !== 0 && importList, { ...add, primary: true }] : []}
    >
      {size !== 0 && (
        <Toolbar search={<SearchField label={t('list.search')} value={search.text} onChange={search.setText} />}>
          <Chips
            label={t('vessel.status')}
            value={status}
            onChange={setStatus}
            options={[
              { value: undefined, label: t('list.all'), count: size },
              ...VESSEL_STATUSES.map((value) => ({ value, label: t(`status.${value}`), count: counts?.[value] })),
            ]}
          />
        </Toolbar>
      )}
      <RecordList
        label={t('menu.Fleet')}
        list={vessels}
        empty={empty}
        onOpen={({ id }) => navigation.navigate('Vessel', { id })}
        card={fleetCard}
        columns={fleetColumns()}
      />
    </Screen>
  );
}

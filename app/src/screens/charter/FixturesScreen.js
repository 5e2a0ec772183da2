import { useTranslation } from 'react-i18next';
import { FIXTURE_STATUSES } from '#domain/charter.js';
import { joinFacts, Screen } from '../../components';
import { useFixtures } from '../../hooks/charter';
import { noMatch } from '../bids/noMatch';
import { StatusChips } from '../bids/StatusChips';
import { otherSideOf } from './charterText';
import { DealList } from './DealList';

export function FixturesScreen({ route, navigation }) {
  const { t } = useTranslation('charter');
  const status = route.params?.status;
  const fixtures = useFixtures({ status });
  const show = (next) => navigation.setParams({ status: next });
  const empty = {
    icon: 'ribbon',
    title: t('fixture.emptyTitle'),
    message: t('fixture.emptyMessage'),
    action: { label: t('fixture.toMarket'), onPress: () => navigation.navigate('CharterMarket') },
  };

  return (
    <Screen
      scroll={false}
      title={t('menu.Fixtures')}
      overline={fixtures.data && t('fixture.count', { count: fixtures.total })}
    >
      <StatusChips statuses={FIXTURE_STATUSES} value={status} onChange={show} />
      <DealList
        label={t('menu.Fixtures')}
        list={fixtures}
        noteOf={(fixture) => joinFacts(fixture.reference, fixture[otherSideOf(fixture)].name)}
        empty={status ? noMatch(show) : empty}
        onOpen={({ id }) => navigation.navigate('Fixture', { id })}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Button, Chips, Divider, Row, Screen } from '../../components';
import { useMarket } from '../../hooks/charter';
import { useRole } from '../../navigation/useRole';
import { noMatch } from '../bids/noMatch';
import { ListingList } from './ListingList';
import { MarketFilters, SIZE_CLASSES } from './MarketFilters';
import { RequestList } from './RequestList';

const LISTS = { listings: ListingList, requests: RequestList };
const NO_FILTERS = {
  type: undefined,
  size: undefined,
  port: undefined,
  from: undefined,
  to: undefined,
  ownerId: undefined,
};

export function CharterMarketScreen({ route, navigation }) {
  const { t } = useTranslation('charter');
  const { role, roles } = useRole();
  const { type, size, port, from, to, ownerId, ...params } = route.params ?? {};
  // Each side comes to see what the other has.
  const tab =
    Object.keys(LISTS).find((name) => name === params.tab) ?? (role === 'charterer' ? 'listings' : 'requests');
  const filters = { type, size, port, from, to, ownerId };
  const list = useMarket(tab, { type, port, from, to, ownerId, ...SIZE_CLASSES[size] });
  const List = LISTS[tab];

  const listVessel = roles.includes('owner') && {
    label: t('listing.new'),
    onPress: () => navigation.navigate('ListingEditor'),
  };
  const postRequest = roles.includes('charterer') && {
    label: t('request.new'),
    onPress: () => navigation.navigate('CharterRequestEditor'),
  };
  const addToTab = tab === 'listings' ? listVessel : postRequest;
  const mainAction = addToTab || listVessel || postRequest;

  const empty = Object.values(filters).some(Boolean)
    ? noMatch(() => navigation.setParams(NO_FILTERS))
    : {
        icon: 'compass',
        title: t(`market.empty.${tab}.title`),
        message: t(`market.empty.${tab}.message`),
        secondary: mainAction,
      };

  return (
    <Screen
      scroll={false}
      title={t('menu.CharterMarket')}
      overline={list.data && t(tab === 'listings' ? 'market.vessels' : 'bids:requests', { count: list.total })}
      actions={[mainAction && { ...mainAction, icon: 'add', primary: true }]}
    >
      <Row justify="between" wrap>
        <Chips
          wrap
          label={t('menu.CharterMarket')}
          options={Object.keys(LISTS).map((value) => ({ value, label: t(`market.${value}`) }))}
          value={tab}
          onChange={(next) => navigation.setParams({ tab: next, from: undefined, ownerId: undefined })}
        />
        {roles.includes('owner') && (
          <Button kind="link" compact label={t('offer.ours')} onPress={() => navigation.navigate('CharterOffers')} />
        )}
      </Row>
      <Divider />
      <MarketFilters tab={tab} filters={filters} onChange={navigation.setParams} />
      <List list={list} empty={empty} navigation={navigation} />
    </Screen>
  );
}

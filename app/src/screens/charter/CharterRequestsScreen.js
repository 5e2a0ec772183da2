import { useTranslation } from 'react-i18next';
import { CHARTER_REQUEST_STATUSES } from '#domain/charter.js';
import { Screen } from '../../components';
import { useCharterRequests } from '../../hooks/charter';
import { noMatch } from '../bids/noMatch';
import { StatusChips } from '../bids/StatusChips';
import { RequestList } from './RequestList';

export function CharterRequestsScreen({ route, navigation }) {
  const { t } = useTranslation('charter');
  const status = route.params?.status;
  const requests = useCharterRequests({ status });
  const show = (next) => navigation.setParams({ status: next });
  const post = () => navigation.navigate('CharterRequestEditor');
  const empty = {
    icon: 'compass',
    title: t('request.emptyTitle'),
    message: t('request.emptyMessage'),
    action: { label: t('request.first'), onPress: post },
  };

  return (
    <Screen
      scroll={false}
      title={t('menu.CharterRequests')}
      overline={requests.data && t('bids:requests', { count: requests.total })}
      actions={[{ label: t('request.new'), icon: 'add', primary: true, onPress: post }]}
    >
      <StatusChips statuses={CHARTER_REQUEST_STATUSES} value={status} onChange={show} />
      <RequestList isOwn list={requests} empty={status ? noMatch(show) : empty} navigation={navigation} />
    </Screen>
  );
}

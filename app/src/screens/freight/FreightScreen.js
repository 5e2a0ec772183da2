import { useTranslation } from 'react-i18next';
import { FREIGHT_REQUEST_STATUSES, INBOX_VIEWS } from '#domain/freight.js';
import { Badge, Chips, IconText, joinFacts, joinLines, shortDayText, Text, useSearch } from '../../components';
import { useFreightRequests, useQuotesFreight } from '../../hooks/freight';
import { StatusChips } from '../bids/StatusChips';
import { FreightListScreen } from './FreightListScreen';
import { FreightRequestStatus } from './FreightRequestStatus';
import { loadText, MODE_ICONS, routeText } from './freightText';

const OWN_REQUESTS = 'own';

export function FreightScreen({ route, navigation }) {
  const { t } = useTranslation('freight');
  const search = useSearch();
  const quotesFreight = useQuotesFreight();
  const { mode, status, view: chosenView = 'new' } = route.params ?? {};
  const view = quotesFreight && INBOX_VIEWS.includes(chosenView) ? chosenView : undefined;
  const requests = useFreightRequests({ q: search.query, mode, status, view });
  const request = { label: t('request.new'), icon: 'add', onPress: () => navigation.navigate('FreightRequestEditor') };
  const quotesText = (item) => (item.status === 'open' ? t('list.quotes', { count: item.liveQuotes }) : '');
  const shownView = view ?? OWN_REQUESTS;

  return (
    <FreightListScreen
      {...{ route, navigation, search }}
      title={t('menu.Freight')}
      overline={requests.data && t('bids:requests', { count: requests.total })}
      actions={[{ ...request, primary: !view }]}
      chips={
        quotesFreight ? (
          <Chips
            label={t('list.view')}
            options={[...INBOX_VIEWS, OWN_REQUESTS].map((value) => ({ value, label: t(`view.${value}.label`) }))}
            value={shownView}
            onChange={(next) => navigation.setParams({ view: next, status: undefined })}
          />
        ) : (
          <StatusChips
            statuses={FREIGHT_REQUEST_STATUSES}
            value={status}
            onChange={(next) => navigation.setParams({ status: next })}
          />
        )
      }
      list={requests}
      empty={{
        icon: 'airplane',
        title: t(`view.${shownView}.emptyTitle`),
        message: t(`view.${shownView}.emptyMessage`),
        action: !view && { label: t('request.first'), onPress: request.onPress },
        secondary: view === 'new' && { label: t('request.shipOwnCargo'), onPress: request.onPress },
      }}
      onOpen={({ id }) => navigation.navigate('FreightRequest', { id })}
      card={(item) => ({
        icon: MODE_ICONS[item.mode],
        title: routeText(item),
        subtitle: joinLines(item.cargo, loadText(item)),
        trailing: <FreightRequestStatus request={item} />,
        children: item.dangerousGoods && <Badge tone="amber" label={t('request.dangerousGoods')} />,
        footer: (
          <>
            <IconText icon="calendar-clear">{t('list.ready', { day: shortDayText(item.readyDate) })}</IconText>
            <Text variant="small" strong={item.liveQuotes > 0} tone={item.liveQuotes > 0 ? 'navy' : 'soft'}>
              {view ? item.shipper.name : quotesText(item) || item.reference}
            </Text>
          </>
        ),
      })}
      columns={[
        {
          title: t('bids:route'),
          flex: 3,
          render: routeText,
          note: (item) => joinFacts(t(`mode.${item.mode}`), item.incoterm, item.reference),
        },
        {
          title: t('bids:cargo'),
          flex: 3,
          render: (item) => item.cargo,
          note: (item) => joinFacts(loadText(item), item.dangerousGoods && t('request.dangerousGoods')),
        },
        { title: t('request.ready'), width: 90, render: (item) => shortDayText(item.readyDate) },
        view
          ? { title: t('party.shipper'), flex: 2, render: (item) => item.shipper.name }
          : { title: t('quote.quotes'), width: 110, render: quotesText },
        {
          title: t('bids:statusLabel'),
          width: 120,
          align: 'right',
          render: (item) => <FreightRequestStatus request={item} />,
        },
      ]}
    />
  );
}

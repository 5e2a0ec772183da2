import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts, ListCard, ListRow, Section, shortDayText, timeText, useIsPhone } from '../../components';
import { useOpenRecord } from '../../navigation/useOpenRecord';

const UNDER_WAY = ['Orders', { status: 'under_way' }];
const OPEN_ORDERS = ['Orders', { status: 'open' }];
const OVERDUE = ['Invoices', { state: 'overdue' }];
const DRAFTS = ['Requests', { status: 'draft' }];

// `list` is where a need that stands for many records leads. One that names a record opens it, or its `screen`.
const NEEDS = {
  order_at_risk: { icon: 'warning', tone: 'red', list: ['Orders', { atRisk: 'true' }] },
  delivery_to_sign: { icon: 'create', tone: 'navy', screen: 'SignForDelivery', list: OPEN_ORDERS },
  order_to_confirm: { icon: 'checkmark-circle', tone: 'navy', list: ['Orders', { status: 'placed' }] },
  order_to_deliver: { icon: 'cube', tone: 'amber', list: UNDER_WAY },
  order_arriving: { icon: 'cube', list: UNDER_WAY },
  order_late: { icon: 'time', tone: 'amber', list: UNDER_WAY },
  shipment_overdue: { icon: 'time', tone: 'amber', list: ['Shipments', { status: 'under_way' }] },
  quotes_to_compare: { icon: 'git-compare', screen: 'Compare', list: ['Requests', { status: 'quoted' }] },
  charter_offers_to_compare: { icon: 'git-compare', list: ['CharterRequests', { status: 'open' }] },
  freight_quotes_to_compare: { icon: 'git-compare', list: ['Freight', { view: 'own', status: 'open' }] },
  order_short: { icon: 'receipt', list: ['Orders', { status: 'in_delivery' }] },
  shortfall_to_carry: { icon: 'arrow-redo', list: OPEN_ORDERS },
  requisition: { icon: 'document-text', list: DRAFTS },
  request_unanswered: { icon: 'hourglass', list: ['Requests', { status: 'sent' }] },
  request_invited: { icon: 'mail', list: ['Inbox', { state: 'new', scope: 'invited' }] },
  request_at_port: { icon: 'file-tray', list: ['Inbox', { state: 'new', scope: 'my_ports' }] },
  charter_invitation: { icon: 'compass', list: ['CharterMarket', { tab: 'requests' }] },
  freight_to_quote: { icon: 'file-tray', list: ['Freight', { view: 'new' }] },
  order_to_invoice: { icon: 'receipt', list: OPEN_ORDERS },
  payment_to_confirm: { icon: 'cash', list: ['Invoices', { state: 'due' }] },
  invoice_to_pay: { icon: 'cash', tone: 'amber', list: OVERDUE },
  invoice_due_soon: { icon: 'cash', list: ['Invoices', { state: 'due' }] },
  invoice_to_chase: { icon: 'cash', tone: 'amber', list: OVERDUE },
  shipment_to_close: { icon: 'checkmark-circle', list: ['Shipments', { status: 'delivered' }] },
  draft_to_hand_over: { icon: 'document-text', list: DRAFTS },
};

function NeedRow({ need }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const { type, total, linkedType, linkedId, expiringToday } = need;
  const { list, screen, ...look } = NEEDS[type];
  const textOf = (part, values) => t(`need.${type}.${part}`, values);

  if (total) {
    return (
      <ListRow
        {...look}
        title={textOf('many', { count: total })}
        subtitle={textOf('manyNote')}
        onPress={() => navigation.navigate(...list)}
      />
    );
  }
  const day = need.expectedOn ?? need.dueOn;
  const facts = {
    ...need,
    day: day && shortDayText(day),
    etd: need.etd && timeText(need.etd),
    context: need.newPortName ? 'diverted' : undefined,
  };
  return (
    <ListRow
      {...look}
      title={textOf('title', facts)}
      subtitle={joinFacts(textOf('note', facts), expiringToday && t('needs.expiring', { count: expiringToday }))}
      onPress={() => (screen ? navigation.navigate(screen, { id: linkedId }) : openRecord(linkedType, linkedId))}
    />
  );
}

export function Needs({ needs }) {
  const { t } = useTranslation('home');
  const [showsAll, setShowsAll] = useState(false);
  const most = useIsPhone() ? 4 : 7;
  // A phone's app may be older than its server.
  const known = needs.filter(({ type }) => NEEDS[type]);
  const toggle = known.length > most && {
    label: showsAll ? t('needs.showFewer') : t('needs.showAll', { count: known.length }),
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <Section title={t('needs.title')} action={toggle}>
      <ListCard>
        {known.length === 0 && (
          <ListRow icon="checkmark" tone="green" title={t('needs.none')} subtitle={t('needs.noneHelp')} />
        )}
        {(showsAll ? known : known.slice(0, most)).map((need) => (
          <NeedRow key={need.type + need.linkedId} need={need} />
        ))}
      </ListCard>
    </Section>
  );
}

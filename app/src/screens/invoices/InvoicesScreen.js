import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INVOICE_STATES } from '#domain/invoices.js';
import {
  Card,
  Chips,
  dayText,
  Grid,
  IconText,
  joinFacts,
  Money,
  moneyText,
  RecordList,
  Screen,
  SearchField,
  shortDayText,
  Stack,
  Text,
  Toolbar,
  useSearch,
} from '../../components';
import { useInvoices } from '../../hooks/invoices';
import { useTradeSide } from '../../hooks/orders';
import { InvoiceBadge } from './InvoiceBadge';
import { ExportSheet } from './invoiceSheets';

/** A line for each currency, since they are never added up. */
function Balance({ title, balances, field, tone }) {
  const { t } = useTranslation('invoices');
  return (
    <Card title={title} gap={4} style={{ flexGrow: 1 }}>
      <Stack gap={0} style={{ alignSelf: 'flex-start' }}>
        {balances.map((balance) => (
          <Money key={balance.currency} tone={tone} amount={balance[field]} currency={balance.currency} />
        ))}
        {balances.length === 0 && <Text tone="soft">{t('list.nothing')}</Text>}
      </Stack>
    </Card>
  );
}

export function InvoicesScreen({ route, navigation }) {
  const { t } = useTranslation('invoices');
  const search = useSearch();
  const side = useTradeSide();
  const [isExporting, setExporting] = useState(false);
  const filters = { q: search.query, side, state: route.params?.state };
  const invoices = useInvoices(filters);
  const balances = invoices.data?.balances ?? [];
  const other = side === 'buyer' ? 'supplier' : 'buyer';
  const countOf = (field) => balances.reduce((count, balance) => count + balance[field], 0) || undefined;
  const counts = { due: countOf('count'), overdue: countOf('overdueCount') };
  const setState = (state) => navigation.setParams({ state: state === 'all' ? undefined : state });

  function showAll() {
    search.setText('');
    setState('all');
  }

  const empty =
    filters.q || filters.state
      ? {
          icon: 'search',
          title: t('list.noMatchTitle'),
          message: t('list.noMatchMessage'),
          secondary: { label: t('list.showAll'), onPress: showAll },
        }
      : {
          icon: 'receipt',
          title: t('list.emptyTitle'),
          message: t(`list.emptyMessage.${side}`),
          action: { label: t('list.openOrders'), onPress: () => navigation.navigate('Orders') },
        };

  return (
    <Screen
      scroll={false}
      overline={invoices.data && t('list.count', { count: invoices.total })}
      title={t('menu.Invoices')}
      actions={[
        invoices.total > 0 && { label: t('export.action'), icon: 'download', onPress: () => setExporting(true) },
      ]}
    >
      {balances.length > 0 && (
        <Grid tabletColumns={2} deskColumns={4}>
          <Balance title={t(`list.balance.${side}`)} balances={balances} field="due" />
          <Balance
            title={t('standing.overdue')}
            balances={balances.filter(({ overdueCount }) => overdueCount > 0)}
            field="overdue"
            tone="red"
          />
        </Grid>
      )}
      <Toolbar search={<SearchField label={t('list.search')} value={search.text} onChange={search.setText} />}>
        <Chips
          label={t('list.status')}
          options={[
            { value: 'all', label: t('list.all') },
            ...INVOICE_STATES.map((value) => ({ value, label: t(`standing.${value}`), count: counts[value] })),
          ]}
          value={filters.state ?? 'all'}
          onChange={setState}
        />
      </Toolbar>
      <RecordList
        label={t('menu.Invoices')}
        list={invoices}
        empty={empty}
        onOpen={({ id }) => navigation.navigate('Invoice', { id })}
        card={(invoice) => ({
          overline: invoice.reference,
          title: invoice[other].name,
          subtitle: joinFacts(invoice.vessel.name, invoice.orderReference),
          trailing: <InvoiceBadge invoice={invoice} />,
          footer: (
            <>
              <IconText icon="calendar" tone={invoice.overdue ? 'red' : 'soft'}>
                {invoice.paidAt
                  ? t('paidOn', { day: shortDayText(invoice.paidAt) })
                  : t('dueOn', { day: shortDayText(invoice.dueOn) })}
              </IconText>
              <Money
                amount={invoice.status === 'paid' ? invoice.payable : invoice.amountDue}
                currency={invoice.currency}
              />
            </>
          ),
        })}
        columns={[
          {
            title: t('title'),
            mono: true,
            flex: 0.8,
            render: (invoice) => invoice.reference,
            note: (invoice) => dayText(invoice.issuedOn),
          },
          { title: t(`orders:fact.${other}`), flex: 1.4, render: (invoice) => invoice[other].name },
          {
            title: t('orders:fact.vessel'),
            render: (invoice) => invoice.vessel.name,
            note: (invoice) => invoice.orderReference,
          },
          { title: t('fact.dueOn'), flex: 0.8, render: (invoice) => dayText(invoice.dueOn) },
          {
            title: t('orders:totals.payable'),
            wideOnly: true,
            align: 'right',
            mono: true,
            render: (invoice) => moneyText(invoice.payable, invoice.currency),
          },
          {
            title: t('stillDue'),
            align: 'right',
            render: (invoice) =>
              invoice.status === 'paid' ? '–' : <Money amount={invoice.amountDue} currency={invoice.currency} />,
          },
          {
            title: t('list.status'),
            width: 110,
            align: 'right',
            render: (invoice) => <InvoiceBadge invoice={invoice} />,
          },
        ]}
      />
      {isExporting && <ExportSheet filters={filters} onClose={() => setExporting(false)} />}
    </Screen>
  );
}

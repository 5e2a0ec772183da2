import { useTranslation } from 'react-i18next';
import { RFQ_STATUSES } from '#domain/rfqs.js';
import {
  Chips,
  dayText,
  IconText,
  joinFacts,
  Notice,
  numberText,
  RecordList,
  Screen,
  SearchField,
  shortDayText,
  Text,
  Toolbar,
  useSearch,
} from '../../components';
import { useWholeFleet } from '../../hooks/newRequest';
import { useRequests } from '../../hooks/requests';
import { RequestBadge } from './RequestBadge';

function OneVesselNotice({ vesselId, onShowAll }) {
  const { t } = useTranslation('requests');
  const name = useWholeFleet().items.find(({ id }) => id === vesselId)?.name ?? t('list.oneVessel');
  return (
    <Notice tone="navy" icon="boat" action={{ label: t('list.allVessels'), onPress: onShowAll }}>
      {t('list.onlyVessel', { name })}
    </Notice>
  );
}

export function RequestsScreen({ route, navigation }) {
  const { t } = useTranslation('requests');
  const { status = '', vesselId } = route.params ?? {};
  const search = useSearch();
  const requests = useRequests({ q: search.query, status, vesselId });
  const counts = requests.data?.counts ?? {};
  const add = { label: t('list.add'), onPress: () => navigation.navigate('RequestEditor', { vesselId }) };
  const nameOf = (request) => request.title || request.vessel?.name || t('untitled');

  function formatProgress({ status, sentAt, quoteCount, openLineCount }) {
    if (status === 'ordered' && openLineCount > 0) return t('list.openLines', { count: openLineCount });
    return sentAt && t('quotes', { count: quoteCount });
  }

  function showAll() {
    search.setText('');
    navigation.setParams({ status: undefined });
  }

  const empty =
    search.query || status
      ? {
          icon: 'search',
          title: t('list.noMatchTitle'),
          message: t('list.noMatchMessage'),
          secondary: { label: t('list.showAll'), onPress: showAll },
        }
      : {
          icon: 'document-text',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: { ...add, label: t('list.addFirst') },
        };

  return (
    <Screen
      scroll={false}
      overline={requests.data && t('list.count', { count: requests.total })}
      title={t('menu.Requests')}
      actions={[{ ...add, icon: 'add', primary: true }]}
    >
      <Toolbar search={<SearchField label={t('list.search')} value={search.text} onChange={search.setText} />}>
        {Object.keys(counts).length > 0 && (
          <Chips
            label={t('field.status')}
            value={status}
            onChange={(chosen) => navigation.setParams({ status: chosen || undefined })}
            options={[
              { value: '', label: t('list.all') },
              ...RFQ_STATUSES.map(
                (value) =>
                  (counts[value] || value === status) && { value, label: t(`status.${value}`), count: counts[value] },
              ),
            ]}
          />
        )}
      </Toolbar>
      {vesselId && (
        <OneVesselNotice vesselId={vesselId} onShowAll={() => navigation.setParams({ vesselId: undefined })} />
      )}
      <RecordList
        label={t('menu.Requests')}
        list={requests}
        empty={empty}
        onOpen={(request) =>
          navigation.navigate(request.status === 'draft' ? 'RequestEditor' : 'Request', { id: request.id })
        }
        card={(request) => ({
          overline: request.reference,
          title: nameOf(request),
          subtitle: joinFacts(request.title && request.vessel?.name, t('lines', { count: request.lineCount })),
          trailing: <RequestBadge request={request} />,
          footer: (
            <>
              <IconText icon="location">
                {joinFacts(
                  request.portName ?? t('list.noPort'),
                  request.requiredBy && shortDayText(request.requiredBy),
                )}
              </IconText>
              <Text variant="small">{formatProgress(request)}</Text>
            </>
          ),
        })}
        columns={[
          {
            title: t('field.request'),
            flex: 2,
            render: nameOf,
            note: (request) => joinFacts(request.reference, request.buyerReference),
          },
          { title: t('field.vessel'), render: (request) => request.vessel?.name },
          { title: t('field.port'), render: (request) => request.portName },
          { title: t('field.requiredBy'), width: 100, render: ({ requiredBy }) => requiredBy && dayText(requiredBy) },
          {
            title: t('field.lines'),
            width: 56,
            wideOnly: true,
            align: 'right',
            mono: true,
            render: ({ lineCount }) => numberText(lineCount),
          },
          { title: t('field.quotes'), width: 100, render: formatProgress },
          {
            title: t('field.status'),
            width: 130,
            align: 'right',
            render: (request) => <RequestBadge request={request} />,
          },
        ]}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { daysBetween, todayIn } from '#domain/days.js';
import { INBOX_SCOPES, INBOX_STATES } from '#domain/quotes.js';
import {
  Chips,
  dayText,
  IconText,
  joinFacts,
  Money,
  moneyText,
  RecordList,
  Row,
  Screen,
  SearchField,
  SelectField,
  shortDayText,
  Stack,
  Toolbar,
  useIsDesk,
  useSearch,
} from '../../components';
import { useInbox } from '../../hooks/quotes';
import { StateBadge } from './StateBadge';

const ALL = 'all';
const chosenOf = (values, value) => values.find((known) => known === value);

function Due({ request: { state, dueOn, quoteBy, timeZone } }) {
  const { t } = useTranslation('quotes');
  const days = daysBetween(todayIn(timeZone), dueOn);
  const day = days === 0 || days === 1 ? t(days ? 'inbox.tomorrow' : 'inbox.today') : shortDayText(dueOn);
  return (
    <IconText icon="time" tone={state === 'new' && days <= 1 ? 'amber' : 'soft'}>
      {t(quoteBy ? 'inbox.quoteBy' : 'inbox.neededBy', { day })}
    </IconText>
  );
}

export function InboxScreen({ route, navigation }) {
  const { t } = useTranslation('quotes');
  const isDesk = useIsDesk();
  const search = useSearch();
  const scope = chosenOf(INBOX_SCOPES, route.params?.scope);
  const state = chosenOf(INBOX_STATES, route.params?.state);
  const inbox = useInbox({ q: search.query, scope, state });
  const filterBy = (name) => (value) => navigation.setParams({ [name]: value === ALL ? undefined : value });
  const linesOf = ({ lineCount }) => t('lines', { count: lineCount });
  const referenceOf = ({ reference, invited }) => joinFacts(reference, invited && t('status.invited'));

  function showAll() {
    search.setText('');
    navigation.setParams({ scope: undefined, state: undefined });
  }

  const empty =
    search.query || scope || state
      ? {
          icon: 'search',
          title: t('inbox.noMatchTitle'),
          message: t('inbox.noMatchMessage'),
          secondary: { label: t('inbox.showAll'), onPress: showAll },
        }
      : {
          title: t('inbox.emptyTitle'),
          message: t('inbox.emptyMessage'),
          action: { label: t('inbox.setUpPorts'), onPress: () => navigation.navigate('SupplyPorts') },
        };
  const scopeField = (
    <SelectField
      chip
      label={t('inbox.scope')}
      options={[ALL, ...INBOX_SCOPES].map((value) => ({ value, label: t(`inbox.scopes.${value}`) }))}
      value={scope ?? null}
      onChange={filterBy('scope')}
    />
  );
  const searchField = <SearchField label={t('inbox.search')} value={search.text} onChange={search.setText} />;

  return (
    <Screen scroll={false} overline={inbox.data && t('inbox.count', { count: inbox.total })} title={t('menu.Inbox')}>
      <Toolbar
        search={
          <Row>
            <Stack grow>{searchField}</Stack>
            {!isDesk && scopeField}
          </Row>
        }
      >
        <Chips
          label={t('inbox.state')}
          options={[
            { value: ALL, label: t('status.open') },
            ...INBOX_STATES.map((value) => ({ value, label: t(`status.${value}`) })),
          ]}
          value={state ?? ALL}
          onChange={filterBy('state')}
        />
        {isDesk && <Stack style={{ marginLeft: 'auto' }}>{scopeField}</Stack>}
      </Toolbar>
      <RecordList
        label={t('menu.Inbox')}
        list={inbox}
        empty={empty}
        onOpen={({ id }) => navigation.navigate('InboxRequest', { id })}
        card={(request) => ({
          overline: referenceOf(request),
          title: joinFacts(request.vessel.name, request.portName),
          subtitle: joinFacts(request.buyer.name, request.title, linesOf(request)),
          trailing: <StateBadge request={request} />,
          footer: (
            <>
              <Due request={request} />
              {request.quote && <Money amount={request.quote.payable} currency={request.quote.currency} />}
            </>
          ),
        })}
        columns={[
          {
            title: t('request.title'),
            flex: 2,
            render: (request) => joinFacts(request.title, linesOf(request)),
            note: referenceOf,
          },
          {
            title: t('request.vessel'),
            flex: 1.2,
            render: ({ vessel }) => vessel.name,
            note: ({ buyer }) => buyer.name,
          },
          {
            title: t('inbox.delivery'),
            render: ({ portName }) => portName,
            note: ({ requiredBy }) => dayText(requiredBy),
          },
          { title: t('inbox.due'), render: (request) => <Due request={request} /> },
          {
            title: t('editor.title'),
            align: 'right',
            mono: true,
            render: ({ quote }) => (quote ? moneyText(quote.payable, quote.currency) : '–'),
          },
          {
            title: t('inbox.state'),
            width: 120,
            align: 'right',
            render: (request) => <StateBadge request={request} />,
          },
        ]}
      />
    </Screen>
  );
}

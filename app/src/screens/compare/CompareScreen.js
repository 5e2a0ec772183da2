import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  amountText,
  Button,
  Chips,
  dayText,
  EmptyState,
  joinFacts,
  LoadedScreen,
  Notice,
  Row,
  Screen,
  shortDayText,
  Text,
  useIsDesk,
} from '../../components';
import { useComparison, useExportComparison, useLastPrices } from '../../hooks/quotes';
import { RatesSheet } from '../profile/RatesSheet';
import { DiversionNotice } from '../requests/portCallParts';
import { ByLine } from './ByLine';
import { BySupplier } from './BySupplier';
import { canAccept } from './choice';
import { CompareTable } from './CompareTable';
import { LineSheet } from './LineSheet';
import { OrderBar } from './OrderBar';
import { QuoteSheet } from './QuoteSheet';
import { useChoice } from './useChoice';

const currenciesOf = (quotes) => [...new Set(quotes.map(({ currency }) => currency))];

function Notices({ comparison: { request, quotes, orders }, navigation, onRates }) {
  const { t } = useTranslation('compare');
  const unrated = currenciesOf(quotes.filter((quote) => !quote.rate && canAccept(quote)));
  const covered = request.lineCount - request.openLineCount;
  const hasEnded = request.status === 'closed' || request.status === 'cancelled';
  const showOrders = () =>
    orders.length === 1 ? navigation.navigate('Order', { id: orders[0].id }) : navigation.navigate('Orders');
  return (
    <>
      <DiversionNotice request={request} />
      {hasEnded && <Notice tone="grey">{t(`notice.${request.status}`)}</Notice>}
      {orders.length > 0 && (
        <Notice tone="green" action={{ label: t('notice.seeOrders', { count: orders.length }), onPress: showOrders }}>
          {t('notice.ordered', { lines: t('linesOf', { covered, count: request.lineCount }) })}
        </Notice>
      )}
      {unrated.length > 0 && (
        <Notice action={{ label: t('notice.setRates', { count: unrated.length }), onPress: onRates }}>
          {t('notice.noRate', { currencies: unrated.join(', ') })}
        </Notice>
      )}
    </>
  );
}

function BasketChips({ comparison, choice }) {
  const { t } = useTranslation('compare');
  const { bestBasket, currency } = comparison;
  const chipOf = (value) => ({
    value,
    label: joinFacts(
      t(`choice.${value}`),
      amountText(comparison[value].payable, currency),
      comparison[value].linesCovered < comparison.linesCompared &&
        t('quotes:lines', { count: comparison[value].linesCovered }),
    ),
  });
  return (
    <Chips
      label={t('choice.label')}
      options={[
        bestBasket && chipOf('bestBasket'),
        bestBasket?.picks.length > 1 && chipOf('bestSingle'),
        { value: 'own', label: t('choice.own') },
      ]}
      value={comparison[choice.kind] ? choice.kind : 'own'}
      onChange={(kind) =>
        choice.choose(kind === 'own' ? { kind, picks: choice.picks, quantities: choice.quantities } : { kind })
      }
    />
  );
}

function Comparison({ comparison, refetch, navigation }) {
  const { t } = useTranslation('compare');
  const isDesk = useIsDesk();
  const { request, quotes, currency } = comparison;
  const choice = useChoice(comparison);
  const lastPrices = useLastPrices(request.id);
  const exported = useExportComparison();
  const [view, setView] = useState('supplier');
  const [openPosition, onOpenLine] = useState(null);
  const [openQuoteId, onOpenQuote] = useState(null);
  const [isSettingRates, setSettingRates] = useState(false);

  const openQuote = quotes.find(({ id }) => id === openQuoteId);
  const foreign = currenciesOf(quotes).filter((code) => code !== currency);
  const isBySupplier = !isDesk && view === 'supplier';
  const shared = { comparison, choice, lastPrices, onOpenLine, onOpenQuote };
  const showRates = () => setSettingRates(true);
  const notices = <Notices comparison={comparison} navigation={navigation} onRates={showRates} />;
  const tools = [
    foreign.length > 0 && { label: t('rates'), icon: 'swap-horizontal', onPress: showRates },
    { label: t('excel'), icon: 'download', onPress: () => exported.save(request) },
  ];
  const when = isDesk ? t('requiredBy', { day: dayText(request.requiredBy) }) : shortDayText(request.requiredBy);

  return (
    <Screen
      width="full"
      scroll={isBySupplier}
      onRefresh={refetch}
      overline={joinFacts(isDesk && request.reference, request.vessel.name, request.portName, when)}
      title={t('title')}
      {...(isDesk ? { actions: tools } : { menu: tools })}
      footer={request.actions.includes('order') && <OrderBar comparison={comparison} choice={choice} />}
    >
      <Row gap={16} justify="between">
        {isDesk ? (
          <BasketChips comparison={comparison} choice={choice} />
        ) : (
          <Chips
            wrap
            label={t('view.label')}
            options={['supplier', 'line'].map((value) => ({ value, label: t(`view.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )}
        {!isBySupplier && choice.orders.length > 0 && (
          <Button kind="link" compact label={t('choice.clear')} onPress={choice.clear} />
        )}
        {isDesk && (
          <Text variant="small" align="right" grow>
            {t('table.legend', { currency })}
          </Text>
        )}
      </Row>
      {(isDesk || isBySupplier) && notices}
      {isDesk && <CompareTable {...shared} />}
      {isBySupplier && <BySupplier {...shared} />}
      {!isDesk && !isBySupplier && (
        <ByLine {...shared}>
          {notices}
          <Text variant="small">{t('view.legend', { currency })}</Text>
        </ByLine>
      )}
      {openPosition !== null && <LineSheet {...shared} position={openPosition} onClose={() => onOpenLine(null)} />}
      {openQuote && (
        <QuoteSheet
          comparison={comparison}
          quote={openQuote}
          onChoose={choice.chooseQuote}
          onClose={() => onOpenQuote(null)}
        />
      )}
      <RatesSheet visible={isSettingRates} currencies={foreign} onClose={() => setSettingRates(false)} />
    </Screen>
  );
}

export function CompareScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('compare');
  const query = useComparison(params.id);
  const toRequest = { label: t('empty.action'), onPress: () => navigation.popTo('Request', { id: params.id }) };
  return (
    <LoadedScreen query={query} title={t('title')}>
      {(comparison) =>
        comparison.quotes.length > 0 ? (
          <Comparison key={params.id} comparison={comparison} refetch={query.refetch} navigation={navigation} />
        ) : (
          <Screen overline={comparison.request.reference} title={t('title')} onRefresh={query.refetch}>
            <EmptyState icon="hourglass" title={t('empty.title')} message={t('empty.message')} action={toRequest} />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}

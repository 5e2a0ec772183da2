import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  Divider,
  joinFacts,
  Money,
  moneyText,
  Row,
  Section,
  Stack,
  Text,
  Tick,
  Touchable,
} from '../../components';
import { Marks } from '../quotes/lineParts';
import { canAccept, ordersOf, picksOf } from './choice';
import { conversionText, gainText, payableText, quoteMarks, QuoteTerms } from './quoteParts';

function BasketCard({ comparison, orders, isChosen, onChoose }) {
  const { t } = useTranslation('compare');
  const { bestBasket, linesCompared: count, currency } = comparison;
  const covered = bestBasket.linesCovered;
  const gain = gainText(comparison, 'saves');
  return (
    <Card role="checkbox" aria-checked={isChosen} selected={isChosen} gap={6} onPress={onChoose}>
      <Row>
        <Text variant="overline" tone="navy" grow>
          {joinFacts(t('choice.bestBasket'), t('linesOf', { covered, count }))}
        </Text>
        <Tick checked={isChosen} />
      </Row>
      <Row justify="between" wrap>
        <Text variant="title">{moneyText(bestBasket.payable, currency)}</Text>
        {gain && <Badge tone="green" label={gain} />}
      </Row>
      <Text variant="small">{t('choice.included')}</Text>
      {orders.map(({ quote, lineCount, cost }) => (
        <Row key={quote.id} align="start">
          <Text grow>{t('choice.supplierLines', { name: quote.supplier.name, count: lineCount })}</Text>
          <Money bare amount={cost} currency={currency} />
        </Row>
      ))}
    </Card>
  );
}

function QuoteCard({ quote, comparison, isChosen, onChoose, onOpen }) {
  const { t } = useTranslation('compare');
  const { currency } = comparison;
  const isConverted = quote.rate && quote.currency !== currency;
  const terms = joinFacts(conversionText(quote, currency), quote.deliveryTerms);
  return (
    <Card flush selected={isChosen}>
      <Touchable role="checkbox" aria-checked={isChosen} disabled={!canAccept(quote)} onPress={onChoose}>
        <Stack gap={8} padding={isChosen ? 13 : 14}>
          <Row gap={12}>
            <Stack gap={1} grow>
              <Text strong>{quote.supplier.name}</Text>
              <QuoteTerms quote={quote} />
              {Boolean(terms) && <Text variant="small">{terms}</Text>}
            </Stack>
            {canAccept(quote) && <Tick checked={isChosen} />}
          </Row>
          <Row>
            <Marks marks={quoteMarks(quote, comparison)} grow />
            <Text variant="large" mono strong>
              {payableText(quote, currency)}
            </Text>
          </Row>
        </Stack>
      </Touchable>
      <Divider />
      <Row justify="between" padding={12}>
        <Button
          kind="link"
          compact
          label={t('quote.details')}
          aria-label={t('quote.detailsOf', quote.supplier)}
          onPress={onOpen}
        />
        {isConverted && (
          <Text variant="small">{t('quote.quotedAs', { amount: moneyText(quote.payable, quote.currency) })}</Text>
        )}
      </Row>
    </Card>
  );
}

const isWholeQuote = (orders, quote = orders[0].quote) =>
  orders.length === 1 && orders[0].quote === quote && orders[0].lineCount === quote.linesPriced;

export function BySupplier({ comparison, choice, onOpenQuote }) {
  const { t } = useTranslation('compare');
  const basket = useMemo(() => ordersOf(comparison, picksOf(comparison, { kind: 'bestBasket' })), [comparison]);
  const showsBasket = basket.length > 0 && !isWholeQuote(basket);
  return (
    <>
      {showsBasket && (
        <BasketCard
          comparison={comparison}
          orders={basket}
          isChosen={choice.kind === 'bestBasket'}
          onChoose={() => choice.choose({ kind: 'bestBasket' })}
        />
      )}
      <Section title={t(showsBasket ? 'choice.orOneSupplier' : 'choice.quotesIn', comparison)}>
        {comparison.quotes.map((quote) => (
          <QuoteCard
            key={quote.id}
            {...{ quote, comparison }}
            isChosen={isWholeQuote(choice.orders, quote)}
            onChoose={() => choice.chooseQuote(quote)}
            onOpen={() => onOpenQuote(quote.id)}
          />
        ))}
      </Section>
    </>
  );
}

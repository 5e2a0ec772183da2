import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Icon, joinFacts, ListCard, ListRow, Row, Stack, Text, Tick, Touchable } from '../../components';
import { OfferNotes, RequestedItem } from '../quotes/lineParts';
import { canPick, lowestFor } from './choice';
import { lastPaidText, leftOutMarks, offerLabel, offerTexts } from './quoteParts';

function Offer({ quote, line, position, currency, isPicked, marks, onToggle }) {
  const { t } = useTranslation('compare');
  const offer = quote.lines[position];
  if (!offer.unitPrice) {
    return <ListRow title={quote.supplier.name} subtitle={joinFacts(t('quotes:line.notAvailable'), offer.note)} />;
  }
  const texts = offerTexts(quote, offer, currency);
  const isOffered = canPick(quote, line, position);
  return (
    <Touchable
      role="checkbox"
      label={offerLabel(quote, line, position, texts)}
      aria-checked={isPicked}
      disabled={!isOffered}
      onPress={() => onToggle(position, quote.id)}
    >
      <Row gap={10} style={styles.offer}>
        <Stack style={!isOffered && styles.unseen}>
          <Tick checked={isPicked} />
        </Stack>
        <Stack gap={2} grow>
          <Text>{quote.supplier.name}</Text>
          <OfferNotes offer={offer} line={line} marks={[...marks, ...leftOutMarks(quote)]} />
        </Stack>
        <Stack gap={0} align="end">
          <Text mono strong>
            {texts.amount}
          </Text>
          <Text variant="small">{t('quotes:line.at', { price: texts.asQuoted || texts.unitPrice })}</Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

/** One line of the request, and below it what each of `quotes` offers for it. */
export function LineOffers({ comparison, quotes, position, pick, quantity, lastPaid, onToggle, onOpen, children }) {
  const { t } = useTranslation('compare');
  const { lines, orders, currency } = comparison;
  const line = lines[position];
  const lowest = lowestFor(comparison, line, position);
  const order = orders.find(({ id }) => id === line.orderId);
  const outcome = line.carriedOver ? t('status.carried_over') : order?.reference;
  const history = outcome ?? lastPaidText(lastPaid, currency);
  const Head = onOpen ? Touchable : Stack;

  return (
    <ListCard>
      <Head {...(onOpen && { onPress: onOpen })}>
        <Row style={styles.offer}>
          <RequestedItem line={line}>
            {Boolean(history) && <Text variant="small">{history}</Text>}
            {Boolean(pick && quantity) && <Badge tone="navy" label={t('line.ordering', { quantity })} />}
          </RequestedItem>
          {onOpen && <Icon name="chevron-forward" size={18} />}
        </Row>
      </Head>
      {quotes.map((quote) => (
        <Offer
          key={quote.id}
          {...{ quote, line, position, currency, onToggle }}
          isPicked={pick === quote.id}
          marks={[
            order?.supplierId === quote.supplierCompanyId && { tone: 'green', label: t('status.ordered') },
            lowest.includes(quote.id) && { tone: 'green', label: t('line.lowest') },
          ]}
        />
      ))}
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: 14, paddingVertical: 9 },
  unseen: { opacity: 0 },
});

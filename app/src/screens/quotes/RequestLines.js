import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { amountText, Badge, Button, ListCard, Money, Row, Section, Stack, Text } from '../../components';
import { OfferNotes, RequestedItem } from './lineParts';

const FIRST_LINES = 25;
const MORE_LINES = 200;

function Price({ offer, currency }) {
  const { t } = useTranslation('quotes');
  if (!offer.available) return <Badge label={t('line.notAvailable')} />;
  return (
    <Stack gap={0} align="end">
      <Money bare amount={offer.amount} currency={currency} />
      <Text variant="small">{t('line.at', { price: amountText(offer.unitPrice, currency) })}</Text>
    </Stack>
  );
}

export function RequestLines({ request: { lines, quote } }) {
  const { t } = useTranslation('quotes');
  const [shown, setShown] = useState(FIRST_LINES);
  return (
    <Section title={t('lines', { count: lines.length })}>
      <ListCard>
        {lines.slice(0, shown).map((line, position) => {
          const offer = quote?.lines[position];
          return (
            <Row key={line.id} gap={12} padding={14}>
              <RequestedItem line={line}>
                <OfferNotes offer={offer ?? {}} line={line} marks={[line.ordered && { label: t('line.ordered') }]} />
              </RequestedItem>
              {offer && <Price offer={offer} currency={quote.currency} />}
            </Row>
          );
        })}
      </ListCard>
      {shown < lines.length && (
        <Button
          kind="secondary"
          label={t('request.moreLines', { count: Math.min(MORE_LINES, lines.length - shown) })}
          onPress={() => setShown(shown + MORE_LINES)}
        />
      )}
    </Section>
  );
}

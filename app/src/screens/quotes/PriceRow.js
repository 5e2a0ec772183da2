import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { currencyDecimals } from '#domain/currencies.js';
import {
  amountText,
  Badge,
  Button,
  Money,
  NumberInput,
  numberText,
  Row,
  shortDayText,
  Stack,
  Text,
  unitText,
  useIsDesk,
} from '../../components';
import { colors, radius } from '../../theme';
import { OfferNotes, RequestedItem } from './lineParts';

function Details({ line, answer, price, lastPrice, currency, error }) {
  const { t } = useTranslation('quotes');
  const offer = answer.isUnavailable ? { note: answer.note } : answer;
  const marks = [offer.packSize && { tone: 'blue', label: t('line.packsOf', { qty: numberText(offer.packSize) }) }];
  const isWorkedOut = Boolean(price.unitPrice) && Number(price.unitPrice) !== Number(answer.price);
  return (
    <RequestedItem line={line}>
      {lastPrice && (
        <Text variant="small">
          {t('line.lastQuoted', { price: amountText(lastPrice.unitPrice, currency), day: shortDayText(lastPrice.day) })}
        </Text>
      )}
      <OfferNotes offer={offer} line={line} marks={marks} />
      {isWorkedOut && (
        <Text variant="small">
          {t('line.net', { price: amountText(price.unitPrice, currency), unit: unitText(line.unit) })}
        </Text>
      )}
      {Boolean(error) && (
        <Text variant="small" tone="red" role="alert">
          {error}
        </Text>
      )}
    </RequestedItem>
  );
}

export const PriceRow = memo(function PriceRow({ position, isLast, column, onChange, onMore, ...shown }) {
  const { t } = useTranslation('quotes');
  const isDesk = useIsDesk();
  const [isTyping, setTyping] = useState(false);
  const { line, answer, price, currency } = shown;
  const named = (label) => t('line.named', { label, number: position + 1, name: line.description });
  // The 0 on the way to 0.5 is no mistake.
  const error = !isTyping && Object.values(price.errors ?? {})[0];

  function toggleAvailable() {
    onChange(position, { isUnavailable: !answer.isUnavailable });
    if (answer.isUnavailable) column.focus(position);
  }

  const toggleLabel = t(answer.isUnavailable ? 'line.available' : 'line.notAvailable');
  const links = !line.ordered && (
    <Row gap={isDesk ? 20 : 16}>
      <Button kind="link" compact label={toggleLabel} aria-label={named(toggleLabel)} onPress={toggleAvailable} />
      <Button
        kind="link"
        compact
        label={t('line.more')}
        aria-label={named(t('line.more'))}
        onPress={() => onMore(position)}
      />
    </Row>
  );
  const entry =
    line.ordered || answer.isUnavailable ? (
      <Badge label={t(line.ordered ? 'line.ordered' : 'line.notAvailable')} />
    ) : (
      <NumberInput
        label={named(t('line.price'))}
        width="100%"
        decimals={currencyDecimals(currency)}
        column={column}
        row={position}
        invalid={Boolean(error)}
        value={answer.price}
        onChange={(typed) => onChange(position, { price: typed })}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
    );
  const amount = price.unitPrice && (
    <Money bare strong={isDesk} tone="soft" amount={price.amount} currency={currency} />
  );

  return (
    <Stack gap={0} style={[styles.row, position === 0 && styles.first, isLast && styles.last]}>
      <Row gap={isDesk ? 16 : 12}>
        {isDesk && (
          <Text variant="small" mono style={styles.number}>
            {position + 1}
          </Text>
        )}
        <Details {...shown} error={error} />
        {isDesk && links}
        <Stack align="end" style={styles.entry}>
          {entry}
        </Stack>
        {isDesk && <Stack style={styles.amount}>{amount}</Stack>}
      </Row>
      {!isDesk && links && (
        <Row justify="between" style={styles.foot}>
          {links}
          {amount}
        </Row>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  number: { minWidth: 24 },
  entry: { width: 124 },
  amount: { minWidth: 92 },
  foot: { marginBottom: -10 },
});

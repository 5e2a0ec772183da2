import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { currencyDecimals } from '#domain/currencies.js';
import {
  amountText,
  Badge,
  Button,
  IconButton,
  Money,
  NumberInput,
  numberText,
  Row,
  shortDayText,
  Stack,
  Text,
  unitText,
  useIsDesk,
  useIsSmallPhone,
} from '../../components';
import { nameText } from '../requests/itemText';
import { CardSlice } from '../requests/LongPage';
import { OfferNotes, orderedMark, RequestedItem } from './lineParts';

// The window width from which a line fits in one row. On the desk, the sidebar and the terms take part of it.
const ONE_ROW_WIDTH = { tablet: 720, desk: 1240 };
// Below this width the item name gets its own row above the price input.
const NAME_BESIDE_INPUT_WIDTH = 375;

function useIsOneRow() {
  const { width } = useWindowDimensions();
  return width >= (useIsDesk() ? ONE_ROW_WIDTH.desk : ONE_ROW_WIDTH.tablet);
}

/** Column headings for the one-row layout. Screen readers get each input's own label instead. */
export function PriceHeadings({ currency }) {
  const { t } = useTranslation('quotes');
  if (!useIsOneRow()) return null;
  return (
    <Row gap={12} aria-hidden style={styles.headings}>
      <Text variant="overline" grow>
        {t('column.item')}
      </Text>
      <Text variant="overline" align="right" style={styles.entry}>
        {t('column.price', { currency })}
      </Text>
      <Text variant="overline" align="right" style={styles.amount}>
        {t('column.amount')}
      </Text>
    </Row>
  );
}

function Details({ line, answer, price, lastPrice, currency, error, hideName }) {
  const { t } = useTranslation('quotes');
  const offer = answer.isUnavailable ? { note: answer.note } : answer;
  const marks = [offer.packSize && { tone: 'blue', label: t('line.packsOf', { qty: numberText(offer.packSize) }) }];
  const isWorkedOut = Boolean(price.unitPrice) && Number(price.unitPrice) !== Number(answer.price);
  return (
    <RequestedItem line={line} hideName={hideName}>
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

export const PriceRow = memo(function PriceRow({ position, lineCount, column, onChange, onEnter, onMore, ...shown }) {
  const { t } = useTranslation('quotes');
  const { width } = useWindowDimensions();
  const isOneRow = useIsOneRow();
  const isSmallPhone = useIsSmallPhone();
  const isNameAbove = width < NAME_BESIDE_INPUT_WIDTH;
  const [isTyping, setTyping] = useState(false);
  const { line, answer, price, currency } = shown;
  const named = (label) => t('line.named', { label, number: position + 1, name: line.name });
  // The 0 on the way to 0.5 is no mistake.
  const error = !isTyping && Object.values(price.errors ?? {})[0];

  function toggleAvailable() {
    onChange(position, { isUnavailable: !answer.isUnavailable });
    if (answer.isUnavailable) column.focus(position);
  }

  const action = (key, onPress) => ({ label: t(key), 'aria-label': named(t(key)), onPress });
  const availability = action(answer.isUnavailable ? 'line.available' : 'line.notAvailable', toggleAvailable);
  const more = action(answer.isUnavailable ? 'line.note' : 'line.more', () => onMore(position));
  const links = !line.ordered && (
    <Row gap={isOneRow ? 8 : 16}>
      <Button kind="link" compact {...availability} />
      {isOneRow ? <IconButton plain icon="options" tone="navy" {...more} /> : <Button kind="link" compact {...more} />}
    </Row>
  );
  const entry =
    line.ordered || answer.isUnavailable ? (
      <Badge {...(line.ordered ? orderedMark(line) : { label: t('line.notAvailable') })} />
    ) : (
      <NumberInput
        label={named(t('line.price'))}
        width="100%"
        placeholder={t('line.perUnit', { unit: unitText(answer.packSize ? 'pack' : line.unit) })}
        decimals={currencyDecimals(currency)}
        column={column}
        row={position}
        invalid={Boolean(error)}
        value={answer.price}
        onChange={(typed) => onChange(position, { price: typed })}
        onSubmit={() => onEnter(position)}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
    );
  const amount = price.unitPrice && (
    <Money
      bare
      variant={isSmallPhone ? 'small' : 'body'}
      strong={isOneRow}
      tone="soft"
      amount={price.amount}
      currency={currency}
    />
  );

  return (
    <CardSlice index={position} count={lineCount}>
      {isNameAbove && (
        <Text strong style={styles.name}>
          {nameText(line.name)}
        </Text>
      )}
      <Row gap={12} style={styles.row}>
        {isOneRow && (
          <Text variant="small" mono style={styles.number}>
            {position + 1}
          </Text>
        )}
        <Details {...shown} error={error} hideName={isNameAbove} />
        {isOneRow && links}
        <Stack align="end" style={styles.entry}>
          {entry}
        </Stack>
        {isOneRow && <Stack style={styles.amount}>{amount}</Stack>}
      </Row>
      {!isOneRow && links && (
        <Row justify="between" wrap style={[styles.row, styles.foot]}>
          {links}
          <Stack style={styles.footAmount}>{amount}</Stack>
        </Row>
      )}
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  headings: { paddingHorizontal: 15, paddingTop: 8, marginBottom: -6 },
  foot: { paddingTop: 2, paddingBottom: 13 },
  name: { paddingHorizontal: 14, paddingTop: 10, marginBottom: -6 },
  footAmount: { marginLeft: 'auto' },
  number: { minWidth: 22 },
  entry: { width: 124 },
  amount: { minWidth: 84 },
});

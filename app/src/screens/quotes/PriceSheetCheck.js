import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Badge,
  Button,
  Chips,
  Grid,
  joinFacts,
  ListRow,
  Money,
  Notice,
  numberText,
  quantityText,
  RecordList,
  Row,
  Screen,
  Stack,
  StatTile,
  Text,
} from '../../components';
import { LayoutSheet } from '../imports/LayoutSheet';
import { OfferNotes } from './lineParts';

function SheetRow({ row, line, currency, onChoose }) {
  const { t } = useTranslation('quotes');
  const place = joinFacts(row.sheet, t('imports:row', { row: row.row }), line && quantityText(line.qty, line.unit));
  if (!row.problems) return <ListRow title={row.text} subtitle={place} />;
  const price = row.unitPrice && <Money amount={row.unitPrice} currency={currency} />;
  return (
    <ListRow
      title={row.description}
      subtitle={place}
      trailing={row.available ? price : <Badge label={t('line.notAvailable')} />}
    >
      {line && <OfferNotes offer={row} line={line} />}
      {row.problems.map(({ field, message, choices }) => (
        <Stack key={field} gap={8}>
          <Text variant="small" tone="amber">
            {message}
          </Text>
          {choices && (
            <Row>
              {choices.map((value) => (
                <Button
                  key={value}
                  kind="secondary"
                  compact
                  grow
                  label={value}
                  onPress={() => onChoose(field, value)}
                />
              ))}
            </Row>
          )}
        </Stack>
      ))}
    </ListRow>
  );
}

function Reading({ spreadsheet: { file, answer, error, clear }, lines, quoteCurrency, onUse, onLayout }) {
  const { t } = useTranslation('quotes');
  const { currency, layout } = answer;
  const [rows, setRows] = useState(answer.rows);
  const [chosenView, setView] = useState('asked');
  const asked = rows.filter(({ problems }) => problems.length > 0);
  const pricedCount = rows.filter(({ available, problems }) => available && problems.length === 0).length;
  const views = { asked, all: rows, skipped: answer.skipped };
  const view = views[chosenView].length > 0 ? chosenView : 'all';
  const lineById = new Map(lines.map((line) => [line.id, line]));
  const missingCount = lines.length - rows.filter(({ rfqLineId }) => rfqLineId).length;

  function settle(row, field, value) {
    const settled = { ...row, [field]: value, problems: row.problems.filter((problem) => problem.field !== field) };
    setRows(rows.map((other) => (other === row ? settled : other)));
  }

  return (
    <Screen
      scroll={false}
      width="form"
      overline={file.name}
      title={t('sheet.check')}
      actions={[{ label: t('imports:layout'), icon: 'options', onPress: onLayout }]}
      footer={
        <ActionBar
          error={error?.message}
          note={asked.length > 0 && t('sheet.leftOpen', { count: asked.length })}
          secondary={{ label: t('sheet.another'), onPress: clear }}
          primary={{
            label: t('sheet.use', { count: pricedCount }),
            disabledReason: pricedCount === 0 && t('sheet.noPrices'),
            onPress: () => onUse(rows),
          }}
        />
      }
    >
      <Grid columns={3}>
        <StatTile
          label={t('sheet.priced')}
          value={numberText(pricedCount)}
          note={t('sheet.inCurrency', { currency })}
        />
        <StatTile
          label={t('sheet.empty')}
          value={numberText(rows.length - pricedCount - asked.length)}
          note={t('sheet.emptyNote')}
        />
        <StatTile label={t('sheet.ask')} value={numberText(asked.length)} note={t('sheet.askNote')} />
      </Grid>
      {currency !== quoteCurrency && <Notice>{t('sheet.otherCurrency', { currency, quoteCurrency })}</Notice>}
      {missingCount > 0 && rows.length > 0 && (
        <Notice tone="grey">{t('sheet.missing', { count: missingCount })}</Notice>
      )}
      <Chips
        label={t('sheet.rows')}
        options={Object.entries(views).map(
          ([value, { length }]) => length > 0 && { value, label: t(`sheet.views.${value}`), count: length },
        )}
        value={view}
        onChange={setView}
      />
      <RecordList
        label={t('sheet.rows')}
        list={{ items: views[view] }}
        keyOf={({ sheet, row }) => `${sheet}:${row}`}
        empty={{
          icon: 'grid',
          title: t('sheet.noRows'),
          message: layout.problem ?? t('sheet.noRowsMessage'),
          action: { label: t('sheet.chooseColumns'), onPress: onLayout },
        }}
        renderRow={(row) => (
          <SheetRow
            row={row}
            line={lineById.get(row.rfqLineId)}
            currency={currency}
            onChoose={(field, value) => settle(row, field, value)}
          />
        )}
      />
    </Screen>
  );
}

/** Shows what was understood of a filled price sheet. Nothing reaches the quote before `onUse`. */
export function PriceSheetCheck(props) {
  const { reading, answer, choice, choose } = props.spreadsheet;
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Reading key={reading} {...props} onLayout={() => setChoosing(true)} />
      {isChoosing && (
        <LayoutSheet layout={answer.layout} choice={choice} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

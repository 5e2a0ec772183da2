import { useTranslation } from 'react-i18next';
import { Button, Card, CurrencyField, IconTile, LoadedScreen, Row, Screen, Stack, Text, toast } from '../../components';
import { useInboxRequest, usePriceSheet } from '../../hooks/quotes';
import { SpreadsheetSource } from '../imports/SpreadsheetSource';
import { answerOf } from './draft';
import { PriceSheetCheck } from './PriceSheetCheck';
import { useQuoteDraft } from './useQuoteDraft';

function PriceSheet({ request, navigation }) {
  const { t } = useTranslation('quotes');
  const { id, lines } = request;
  const { draft, changeAnswers, changeTerms } = useQuoteDraft(request);
  const { currency } = draft.terms;
  const spreadsheet = usePriceSheet(request, currency);

  function takeRows(rows) {
    const rowByLine = new Map(rows.map((row) => [row.rfqLineId, row]));
    const isOtherCurrency = spreadsheet.answer.currency !== currency;
    changeAnswers((_, position) => {
      const row = rowByLine.get(lines[position].id);
      // A price that was typed in one currency must not go out in another.
      if (!row) return isOtherCurrency && { price: null };
      return {
        ...answerOf(row, lines[position]),
        packSize: null,
        discount: null,
        ...(row.problems.length > 0 && { price: null, isUnavailable: false }),
      };
    });
    if (isOtherCurrency) {
      const charges = draft.terms.charges.map(({ label }) => ({ label, amount: null }));
      changeTerms({ currency: spreadsheet.answer.currency, charges });
    }
    toast.success(t('sheet.used'));
    navigation.popTo('QuoteEditor', { id });
  }

  if (spreadsheet.answer)
    return <PriceSheetCheck {...{ spreadsheet, lines }} quoteCurrency={currency} onUse={takeRows} />;
  return (
    <Screen width="form" overline={request.reference} title={t('sheet.title')}>
      <Card>
        <Row gap={12} align="start">
          <IconTile icon="download" />
          <Stack gap={2} grow>
            <Text strong>{t('sheet.downloadTitle')}</Text>
            <Text variant="small">{t('sheet.downloadMessage')}</Text>
          </Stack>
        </Row>
        <CurrencyField
          label={t('terms.currency')}
          value={currency}
          onChange={(chosen) => changeTerms({ currency: chosen })}
        />
        <Button kind="secondary" label={t('sheet.download')} onPress={spreadsheet.download} />
      </Card>
      <SpreadsheetSource
        spreadsheet={spreadsheet}
        title={t('sheet.uploadTitle')}
        message={t('sheet.uploadMessage')}
        example={t('sheet.example')}
      />
    </Screen>
  );
}

export function PriceSheetScreen({ route, navigation }) {
  const { t } = useTranslation('quotes');
  return (
    <LoadedScreen query={useInboxRequest(route.params.id)} title={t('sheet.title')}>
      {(request) => <PriceSheet request={request} navigation={navigation} />}
    </LoadedScreen>
  );
}

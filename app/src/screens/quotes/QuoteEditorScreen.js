import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  ActionBar,
  Button,
  Card,
  confirm,
  Facts,
  joinFacts,
  ListCard,
  ListRow,
  LoadedScreen,
  moneyText,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Sheet,
  shortDayText,
  Stack,
  Text,
  toast,
  useIsDesk,
} from '../../components';
import { useInboxRequest, useLastPrices } from '../../hooks/quotes';
import { useIsOnline } from '../../realtime/online';
import { AnswerSheet } from './AnswerSheet';
import { isOpen, sumsOf } from './draft';
import { sumFacts } from './lineParts';
import { PriceList } from './PriceList';
import { PriceHeadings } from './PriceRow';
import { TermsFields } from './TermsFields';
import { useHasDraft, usePrices, useQuoteDraft } from './useQuoteDraft';
import { useSending } from './useSending';

function Progress({ lineCount, openCount, onUseLastPrices }) {
  const { t } = useTranslation('quotes');
  const label = t('editor.answered', { answered: lineCount - openCount, count: lineCount });
  return (
    <Stack gap={8} padding={14}>
      <Row>
        <Text strong grow>
          {label}
        </Text>
        {onUseLastPrices && <Button kind="link" label={t('editor.useLastPrices')} onPress={onUseLastPrices} />}
      </Row>
      <ProgressBar label={label} value={lineCount - openCount} max={lineCount} />
    </Stack>
  );
}

function TermsRow({ terms: { currency, validUntil, leadDays, deliveryTerms }, onPress }) {
  const { t } = useTranslation('quotes');
  return (
    <ListRow
      title={t('terms.title')}
      subtitle={joinFacts(
        currency,
        validUntil && t('terms.validTo', { day: shortDayText(validUntil) }),
        Number.isInteger(leadDays) && t('terms.leadOf', { count: leadDays }),
        deliveryTerms,
      )}
      onPress={onPress}
    />
  );
}

function QuoteEditor({ request, navigation }) {
  const { t } = useTranslation('quotes');
  const { id, lines } = request;
  const isDesk = useIsDesk();
  const isOnline = useIsOnline();
  const list = useRef(null);
  const [sheet, setSheet] = useState(null);
  const hasDraft = useHasDraft(request);
  const { draft, clear, changeAnswer, changeAnswers, changeTerms } = useQuoteDraft(request);
  const { terms, answers } = draft;
  const { currency } = terms;
  const prices = usePrices(lines, draft);
  const sums = sumsOf(terms, prices);
  const lastPrices = useLastPrices(id, currency);
  const openLines = lines.filter((line, position) => isOpen(line, answers[position]));
  const knownCount = openLines.filter((line) => lastPrices?.has(line.id)).length;
  const closeSheet = () => setSheet(null);
  const showTerms = () => setSheet('terms');
  const showLine = (position) => list.current.goTo(position);

  function leave() {
    navigation.popTo('InboxRequest', { id });
    clear();
  }

  const { send, error, termErrors } = useSending(
    { request, draft, prices, sums },
    { showLine, showTerms, onSent: leave },
  );
  const changeOpenLines = (changesTo) =>
    changeAnswers((answer, position) => isOpen(lines[position], answer) && changesTo(lines[position]));

  function fillLastPrices() {
    changeOpenLines((line) => lastPrices.has(line.id) && { price: lastPrices.get(line.id).unitPrice, packSize: null });
    toast.success(t('editor.filled', { count: knownCount }));
  }

  async function discard() {
    const question = { title: t('editor.discardTitle'), message: t('editor.discardMessage', request) };
    if (await confirm({ ...question, confirmLabel: t('editor.discard'), destructive: true })) leave();
  }

  const restNotAvailable = openLines.length > 0 && {
    label: t('editor.restNotAvailable'),
    icon: 'remove-circle',
    onPress: () => changeOpenLines(() => ({ isUnavailable: true })),
  };
  const running = { label: t('sums.payable'), value: moneyText(sums.payable, currency) };
  const isClosed = !request.actions.includes('quote');
  const primary =
    openLines.length > 0 && !isClosed
      ? { label: t('editor.nextOpen'), onPress: () => showLine(lines.indexOf(openLines[0])) }
      : { label: t('editor.send'), disabledReason: isClosed && t('standing.closed'), onPress: send };
  const termsFields = useMemo(
    () => <TermsFields request={request} terms={terms} errors={termErrors} onChange={changeTerms} />,
    [request, terms, termErrors, changeTerms],
  );
  const { buyer, vessel, portName, requiredBy } = request;
  const particulars = joinFacts(buyer.name, vessel.name, portName, shortDayText(requiredBy));
  const sumsCard = (
    <Card>
      <Facts items={sumFacts(sums)} />
    </Card>
  );

  return (
    <Screen
      scroll={false}
      overline={joinFacts(request.reference, isDesk && particulars)}
      title={t('editor.title')}
      actions={[{ label: t('sheet.title'), icon: 'grid', onPress: () => navigation.navigate('PriceSheet', { id }) }]}
      menu={[
        restNotAvailable,
        hasDraft && { label: t('editor.discard'), icon: 'trash', destructive: true, onPress: discard },
      ]}
      footer={<ActionBar {...running} error={error} primary={primary} note={isDesk && hasDraft && t('editor.saved')} />}
    >
      <Row grow gap={20} align="stretch">
        <Stack grow>
          <PriceList
            ref={list}
            {...{ lines, answers, prices, lastPrices, currency }}
            onChange={changeAnswer}
            onMore={setSheet}
            header={
              <Stack gap={8} style={styles.above}>
                {!isDesk && <Text variant="small">{particulars}</Text>}
                {!isOnline && <Notice icon="cloud-offline">{t('editor.offline')}</Notice>}
                <ListCard>
                  <Progress
                    lineCount={lines.length}
                    openCount={openLines.length}
                    onUseLastPrices={knownCount > 0 && fillLastPrices}
                  />
                  {!isDesk && <TermsRow terms={terms} onPress={showTerms} />}
                </ListCard>
                <PriceHeadings currency={currency} />
              </Stack>
            }
            footer={
              <Stack style={styles.below}>
                {restNotAvailable && <Button kind="secondary" {...restNotAvailable} />}
                {!isDesk && sumsCard}
              </Stack>
            }
          />
        </Stack>
        {isDesk && (
          <ScrollView
            style={styles.side}
            contentContainerStyle={styles.sideContent}
            keyboardShouldPersistTaps="handled"
          >
            <Card title={t('terms.title')}>{termsFields}</Card>
            {sumsCard}
          </ScrollView>
        )}
      </Row>
      <Sheet
        open={sheet === 'terms' && !isDesk}
        title={t('terms.title')}
        onClose={closeSheet}
        footer={<ActionBar {...running} primary={{ label: t('action.done'), onPress: closeSheet }} />}
      >
        {termsFields}
      </Sheet>
      {Number.isInteger(sheet) && (
        <AnswerSheet
          position={sheet}
          line={lines[sheet]}
          answer={answers[sheet]}
          price={prices[sheet]}
          currency={currency}
          onChange={changeAnswer}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function QuoteEditorScreen({ route, navigation }) {
  const { t } = useTranslation('quotes');
  return (
    <LoadedScreen query={useInboxRequest(route.params.id)} title={t('editor.title')}>
      {(request) => <QuoteEditor key={request.id} request={request} navigation={navigation} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  above: { paddingBottom: 12 },
  below: { paddingVertical: 12 },
  side: { flexGrow: 0, width: '30%', minWidth: 300 },
  sideContent: { gap: 12, paddingBottom: 12 },
});

import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Chips,
  confirm,
  LoadedScreen,
  quantityText,
  Screen,
  Section,
  Stack,
  StatusBadge,
  Text,
} from '../../../components';
import { useOpenRequestPdf, useRequest, useRequestStep } from '../../../hooks/requests';
import { Attachments } from '../../documents/Attachments';
import { LineRow, placeOf } from '../LineRow';
import { LongPage } from '../LongPage';
import { DiversionNotice } from '../portCallParts';
import { useLineSearch } from '../useLineSearch';
import { UnsentNotice } from './UnsentNotice';
import { RequestOrders, RequestSummary } from './RequestSummary';
import { InviteSheet, SupplierStandings } from './SupplierStandings';

const SentLine = memo(function SentLine({ line, ...place }) {
  return (
    <LineRow
      line={line}
      {...place}
      trailing={
        <Stack gap={4} align="end">
          <Text strong>{line.qty && quantityText(line.qty, line.unit)}</Text>
          {line.ordered && <StatusBadge status={line.carriedOver ? 'carried_over' : 'ordered'} />}
        </Stack>
      }
    />
  );
});

function SentRequest({ request, navigation }) {
  const { t } = useTranslation('requests');
  const step = useRequestStep();
  const openPdf = useOpenRequestPdf();
  const [lineFilter, setLineFilter] = useState('all');
  const unorderedLines = request.lines.filter(({ ordered }) => !ordered);
  const isPartlyOrdered = unorderedLines.length > 0 && unorderedLines.length < request.lines.length;
  const { found, field } = useLineSearch(
    isPartlyOrdered && lineFilter === 'unordered' ? unorderedLines : request.lines,
  );
  const [isInviting, setInviting] = useState(false);
  const { id, reference, actions, quoteCount, side } = request;

  const again = {
    label: t('page.again'),
    icon: 'repeat',
    onPress: () => navigation.navigate('RequestEditor', { fromRequest: id }),
  };
  const requestUnordered = isPartlyOrdered && {
    label: t('page.openAgain', { count: unorderedLines.length }),
    note: t('page.openAgainNote'),
    icon: 'arrow-redo',
    onPress: () => navigation.navigate('RequestEditor', { fromRequest: id, lineFilter: 'unordered' }),
  };
  const invite = actions.includes('invite') && { label: t('page.invite'), onPress: () => setInviting(true) };
  const compare = side === 'buyer' &&
    quoteCount > 0 && {
      label: t('page.compare', { count: quoteCount }),
      onPress: () => navigation.navigate('Compare', { id }),
    };

  const ending = (action, icon) =>
    actions.includes(action) && {
      label: t(`page.${action}`),
      note: t(`page.${action}Note`),
      icon,
      destructive: true,
      async onPress() {
        const question = { title: t(`page.${action}Question`, { reference }), message: t(`page.${action}Warning`) };
        const labels = { confirmLabel: t(`page.${action}`), cancelLabel: t('action.goBack') };
        if (await confirm({ ...question, ...labels, destructive: true })) await step.send(action, request);
      },
    };

  return (
    <Screen
      scroll={false}
      overline={reference ?? t('field.request')}
      title={request.title || request.vessel?.name || t('untitled')}
      menu={[
        again,
        requestUnordered,
        reference && { label: t('pdf'), icon: 'document', onPress: () => openPdf(request) },
        ending('close', 'lock-closed'),
        ending('cancel', 'close-circle'),
      ]}
      footer={
        (request.sentAt || request.status !== 'sent') && (
          <ActionBar
            {...(actions.includes('order') ? { primary: compare || invite } : { primary: again, secondary: compare })}
          />
        )
      }
    >
      <UnsentNotice request={request} onCopy={again.onPress} />
      <DiversionNotice request={request} />
      <LongPage
        side={
          <>
            <RequestSummary request={request} />
            <RequestOrders orders={request.orders} />
            {side === 'buyer' && request.sentAt && <SupplierStandings request={request} invite={compare && invite} />}
            <Attachments path={`/rfqs/${id}/documents`} title={t('attachments')} />
          </>
        }
        head={
          <Section title={t('lines', { count: request.lines.length })}>
            {isPartlyOrdered && (
              <Chips
                label={t('import.show')}
                value={lineFilter}
                onChange={setLineFilter}
                options={[
                  { value: 'all', label: t('list.all') },
                  { value: 'unordered', label: t('page.notOrdered'), count: unorderedLines.length },
                ]}
              />
            )}
            {field}
          </Section>
        }
        items={found}
        renderItem={(line, index) => <SentLine line={line} {...placeOf(index, found, request.lines)} />}
      />
      {isInviting && <InviteSheet request={request} onClose={() => setInviting(false)} />}
    </Screen>
  );
}

/** Every link to a request leads here. A supplier goes on to its own view of it, and a draft to the editor. */
export function RequestScreen({ route, navigation }) {
  const { t } = useTranslation('requests');
  const { id } = route.params;
  const query = useRequest(id);
  const isFocused = useIsFocused();
  const { side, status } = query.data ?? {};
  const elsewhere = (side === 'supplier' && 'InboxRequest') || (status === 'draft' && 'RequestEditor');

  useEffect(() => {
    if (elsewhere && isFocused) navigation.replace(elsewhere, { id });
  }, [elsewhere, id, isFocused, navigation]);

  return (
    <LoadedScreen query={elsewhere ? { isLoading: true } : query} title={t('field.request')}>
      {(request) => <SentRequest request={request} navigation={navigation} />}
    </LoadedScreen>
  );
}

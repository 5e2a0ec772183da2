import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { problemsBeforeHandOver, problemsBeforeSend } from '#domain/rfqs.js';
import { ActionBar, confirm, joinFacts, LoadedScreen, Screen, toast, useIsDesk } from '../../../components';
import { useCompanyToday, useNewRequest } from '../../../hooks/newRequest';
import { quantityProblem, useRequestDraft } from '../../../hooks/requestDraft';
import { useOpenRequestPdf } from '../../../hooks/requests';
import { useSuppliersAtPort } from '../SupplierField';
import { DraftDetails } from './DraftDetails';
import { DraftLines } from './DraftLines';
import { DraftNotice } from './DraftNotice';

function problemsOf(request, today) {
  const lines = request.lines.map(({ qty }) => ({ qty: quantityProblem(qty) ? null : qty }));
  return (request.side === 'crew' ? problemsBeforeHandOver : problemsBeforeSend)({ ...request, lines }, today);
}

function Editor({ draft, navigation }) {
  const { t } = useTranslation('requests');
  const { request } = draft;
  const { id, status, actions, reference, isNew } = request;
  const today = useCompanyToday();
  const isFocused = useIsFocused();
  const isDesk = useIsDesk();
  const atPortCount = useSuppliersAtPort(request);
  const openPdf = useOpenRequestPdf();
  const page = useRef(null);
  const [wasChecked, setChecked] = useState(false);
  const [isPassing, setPassing] = useState(false);
  const problems = { ...draft.refusal?.fields, ...(wasChecked && problemsOf(request, today)) };
  const action = request.side === 'crew' ? 'handOver' : 'send';

  // Also when a colleague sends it.
  useEffect(() => {
    if (status !== 'draft' && isFocused && !isPassing) navigation.replace('Request', { id });
  }, [id, status, isFocused, isPassing, navigation]);

  const sendsToNobody = () =>
    confirm({
      title: t('editor.nobodyTitle', { port: request.portName }),
      message: t('editor.nobodyMessage'),
      confirmLabel: t('editor.nobodyConfirm'),
    });

  async function pass() {
    setChecked(true);
    if (Object.keys(problemsOf(request, today)).length > 0) return page.current.scrollToOffset({ offset: 0 });
    if (atPortCount === 0 && request.suppliers.length === 0 && !(await sendsToNobody())) return;
    setPassing(true);
    const isOnItsWay = await draft.pass(action);
    setPassing(false);
    if (isOnItsWay && action === 'handOver') navigation.navigate('Requests');
  }

  async function saveAndClose() {
    if (isNew) await draft.begin();
    if (!(await draft.flush())) return;
    toast.success(t('editor.saved'));
    navigation.navigate('Requests');
  }

  async function remove() {
    const question = {
      title: t('editor.deleteQuestion', { name: reference ?? t('editor.thisDraft') }),
      message: t('editor.deleteWarning', { count: request.lines.length }),
      confirmLabel: t('editor.delete'),
      destructive: true,
    };
    if (!(await confirm(question)) || !(await draft.remove())) return;
    toast.success(t('editor.deleted'));
    navigation.navigate('Requests');
  }

  const canSend = actions.includes(action) || isPassing;
  const primary = canSend
    ? {
        label: t(`editor.${action}`),
        icon: 'paper-plane',
        onPress: pass,
        disabledReason: draft.hasConflict && t('conflict.first'),
      }
    : { label: t('action.done'), onPress: () => navigation.navigate('Requests') };

  return (
    <Screen
      scroll={false}
      overline={joinFacts(reference, request.vessel?.name) || t('status.draft')}
      title={request.title || t(isNew ? 'editor.newTitle' : 'editor.title')}
      menu={
        isNew
          ? undefined
          : [
              reference && {
                label: t('pdf'),
                icon: 'document',
                onPress: () => draft.flush().then(() => openPdf(request)),
              },
              actions.includes('delete') && {
                label: t('editor.delete'),
                icon: 'trash',
                destructive: true,
                onPress: remove,
              },
            ]
      }
      footer={
        <ActionBar
          error={Object.values(problems)[0]}
          note={isDesk && !isNew && t(draft.isSaved ? 'editor.saved' : 'editor.savedHere')}
          primary={primary}
          secondary={canSend && !draft.hasConflict && { label: t('editor.save'), onPress: saveAndClose }}
        />
      }
    >
      <DraftNotice draft={draft} />
      <DraftLines
        ref={page}
        draft={draft}
        problems={problems}
        side={<DraftDetails draft={draft} problems={problems} atPortCount={atPortCount} />}
      />
    </Screen>
  );
}

export function RequestEditorScreen({ route, navigation }) {
  const { t } = useTranslation('requests');
  // A new `id` would mount the screen afresh under the user's hands, so a draft made here goes in `created`.
  const { id, created, ...origin } = route.params ?? {};
  const isNew = !(id ?? created);
  const start = useNewRequest(isNew ? origin : undefined);
  const draft = useRequestDraft(id ?? created, {
    start: start.data,
    onCreated: (newId) => navigation.replaceParams({ created: newId }),
  });

  return (
    <LoadedScreen query={isNew ? start : draft.query} title={t('editor.title')}>
      {() => <Editor draft={draft} navigation={navigation} />}
    </LoadedScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { dayOf } from '#domain/days.js';
import { RFQ_TEXT_LENGTHS } from '#domain/schemas/rfqLine.js';
import {
  Button,
  DayField,
  joinFacts,
  MoreOptions,
  PortField,
  SelectField,
  Sheet,
  shortDayText,
  TextField,
  timeText,
} from '../../../components';
import {
  portCallFields,
  useComingCalls,
  useCompanyToday,
  useWholeFleet,
  vesselFields,
} from '../../../hooks/newRequest';
import { Attachments } from '../../documents/Attachments';
import { InvitationLink } from '../InvitationLink';
import { SupplierField } from '../SupplierField';

/** The server trims what it saves, which must not eat the space that was just typed. */
function SavedTextField({ value, onChange, ...field }) {
  const [typed, setTyped] = useState('');
  function type(text) {
    setTyped(text);
    onChange(text.trim() || null);
  }
  return <TextField optional value={typed.trim() === (value ?? '') ? typed : value} onChange={type} {...field} />;
}

function VesselField({ draft: { request, change }, error }) {
  const { t } = useTranslation('requests');
  const fleet = useWholeFleet();
  const navigation = useNavigation();
  if (fleet.total <= 1 && request.vesselId) return null;
  const canAdd = fleet.total === 0 && !fleet.isLoading && request.side === 'buyer';
  return (
    <SelectField
      icon="boat"
      label={t('field.vessel')}
      options={fleet.items.map((vessel) => ({
        value: vessel.id,
        label: vessel.name,
        note: t('imo', { imo: vessel.imo }),
        vessel,
      }))}
      source={fleet}
      emptyMessage={t('editor.noVessels')}
      action={canAdd && { label: t('editor.addVessel'), onPress: () => navigation.navigate('AddVessel') }}
      value={request.vesselId}
      labelOf={() => request.vessel?.name}
      onChange={(_, { vessel }) => change({ ...vesselFields(vessel), portCallId: null })}
      error={error}
    />
  );
}

function PortCallField({ draft: { request, change }, calls, today }) {
  const { t } = useTranslation('requests');
  if (calls.length === 0 && !request.portCallId) return null;
  const nameOf = (call) => joinFacts(call.portName, timeText(call.eta));
  const tied = calls.find(({ id }) => id === request.portCallId);
  return (
    <SelectField
      optional
      icon="navigate"
      label={t('field.portCall')}
      placeholder={t('editor.portCallHint')}
      options={calls.map((call) => ({
        value: call.id,
        label: nameOf(call),
        note: t('editor.sails', { time: timeText(call.etd) }),
        call,
      }))}
      value={request.portCallId}
      labelOf={() => (tied ? nameOf(tied) : request.portName)}
      onChange={(id, option) => change(id ? portCallFields(option.call, today) : { portCallId: null })}
    />
  );
}

function Suppliers({ draft, atPortCount, error }) {
  const { t } = useTranslation('requests');
  const [showsLink, setShowsLink] = useState(false);
  const { port, portName, suppliers, invitedSupplierIds } = draft.request;
  const byLink = suppliers.filter(({ joinedByLink }) => joinedByLink);
  const isOpen = invitedSupplierIds.length === 0;
  const hints = [
    !isOpen && t('suppliers.onlyThese'),
    isOpen && atPortCount !== undefined && t('suppliers.atPort', { count: atPortCount, port: portName }),
    byLink.length > 0 && t('suppliers.byLink', { names: byLink.map(({ name }) => name).join(', ') }),
  ];

  function pick(picked) {
    const ids = picked.map(({ id }) => id);
    draft.change({ invitedSupplierIds: ids, suppliers: [...picked, ...byLink.filter(({ id }) => !ids.includes(id))] });
  }

  return (
    <>
      <SupplierField
        optional
        port={port}
        placeholder={t('suppliers.open')}
        hint={hints.filter(Boolean).join(' ')}
        action={{ label: t('link.open'), onPress: () => draft.begin().then(() => setShowsLink(true)) }}
        value={suppliers.filter(({ id }) => invitedSupplierIds.includes(id))}
        onChange={pick}
        error={error}
      />
      <Sheet open={showsLink} title={t('link.open')} onClose={() => setShowsLink(false)}>
        <InvitationLink request={draft.request} />
      </Sheet>
    </>
  );
}

const Details = memo(function Details({ problems, atPortCount, ...draft }) {
  const { t } = useTranslation('requests');
  const today = useCompanyToday();
  const { request, change } = draft;
  const isOffice = request.side === 'buyer';
  const field = (name) => ({
    label: t(`field.${name}`),
    value: request[name] ?? null,
    onChange: (value) => change({ [name]: value }),
    error: problems[name],
  });
  const quoteBy = request.quoteBy && t('editor.quoteBy', { day: shortDayText(request.quoteBy) });
  const calls = useComingCalls(request.vesselId).items;
  const tiedCall = calls.find(({ id }) => id === request.portCallId);
  const sailsEarlier = tiedCall && request.requiredBy > dayOf(tiedCall.etd);

  // Only an order tied to a call is checked against the ETD, so choosing a port with a planned call ties that call.
  function choosePort(port, option) {
    const chosenDay = request.portCallId ? null : request.requiredBy;
    const call = calls.find((each) => each.port === port && (!chosenDay || chosenDay <= dayOf(each.etd)));
    if (call) change({ ...portCallFields(call, today), ...(chosenDay && { requiredBy: chosenDay }) });
    else change({ port, portName: option?.label ?? null, portCallId: null });
  }

  return (
    <>
      <VesselField draft={draft} error={problems.vesselId} />
      <PortCallField draft={draft} calls={calls} today={today} />
      <PortField {...field('port')} optional={!isOffice} onChange={choosePort} />
      <DayField
        {...field('requiredBy')}
        optional={!isOffice}
        min={today}
        hint={sailsEarlier && t('editor.sailsEarlier', { time: timeText(tiedCall.etd) })}
      />
      {isOffice && <Suppliers draft={draft} atPortCount={atPortCount} error={problems.invitedSupplierIds} />}
      <MoreOptions
        summary={joinFacts(request.buyerReference, quoteBy) || t('editor.moreSummary')}
        open={Boolean(problems.quoteBy || problems.title || problems.buyerReference)}
      >
        <SavedTextField {...field('title')} maxLength={RFQ_TEXT_LENGTHS.title} placeholder={t('editor.titleHint')} />
        <SavedTextField {...field('buyerReference')} maxLength={RFQ_TEXT_LENGTHS.buyerReference} />
        {isOffice && <DayField {...field('quoteBy')} optional min={today} max={request.requiredBy ?? undefined} />}
        {request.isNew ? (
          <Button kind="secondary" icon="attach" label={t('editor.attach')} onPress={draft.begin} />
        ) : (
          <Attachments path={`/rfqs/${request.id}/documents`} title={t('attachments')} />
        )}
      </MoreOptions>
    </>
  );
});

/** The same object for as long as its values are the same. */
const useSteady = (object) => useShallow((same) => same)(object);

const withoutLines = (object) =>
  Object.fromEntries(Object.entries(object).filter(([name]) => !name.startsWith('line')));

/** All of a draft but its lines, so that typing a quantity draws none of it again. */
export function DraftDetails({ draft: { request, change, begin }, problems, atPortCount }) {
  return (
    <Details
      request={useSteady(withoutLines(request))}
      problems={useSteady(withoutLines(problems))}
      {...{ change, begin, atPortCount }}
    />
  );
}

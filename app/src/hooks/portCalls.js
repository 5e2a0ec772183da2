import { useRef, useState } from 'react';
import { addDays, dayOf, daysBetween, isDay } from '#domain/days.js';
import { portCallSchema } from '#domain/schemas/portCalls.js';
import { useAppForm } from '../offline/useAppForm';
import { useWrite } from '../offline/useWrite';
import { useList } from '../query/useList';
import { portCallsService } from '../services/portCallsService';

const byEta = (one, other) => one.eta.localeCompare(other.eta);

/** The coming calls, with unsent ones and unsent moves in their place; or with `when` the past ones. */
export function usePortCalls(vesselId, when) {
  const calls = useList(vesselId && portCallsService.list(vesselId, when));
  return when === 'past' ? calls : { ...calls, items: [...calls.items].sort(byEta) };
}

export const useRemovePortCall = () => useWrite(portCallsService.remove);

const pickChangedFields = (call, values) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== call?.[name]));

/**
 * Edits `call`, or without one adds a call to the vessel. Only what the user changed is sent, so that a new berth that
 * waits in the queue does not undo a colleague's move. A write that `isReopened` from the outbox is sent whole.
 */
export function usePortCallForm({ vessel, call, portName, isReopened, onDone }) {
  const { port = null, eta = null, etd = null, berth, agent, agentPhone } = call ?? {};
  const [opened] = useState(isReopened ? null : call);
  const save = call ? portCallsService.change : portCallsService.add;
  const form = useAppForm({
    schema: portCallSchema,
    defaultValues: { port, eta, etd, berth: berth ?? '', agent: agent ?? '', agentPhone: agentPhone ?? '' },
    write: (values, newId) =>
      save(vessel, { ...pickChangedFields(opened, values), portName: portName(values.port) }, call?.id ?? newId),
    onDone,
  });
  const etdFollows = useRef(Boolean(call));

  function onEtaChange(value) {
    const day = dayOf(value ?? '');
    if (!etdFollows.current || !isDay(day)) return;
    form.setValue('etd', etd.replace(dayOf(etd), addDays(dayOf(etd), daysBetween(dayOf(eta), day))));
  }

  function onEtdChange() {
    etdFollows.current = false;
  }

  return { ...form, onEtaChange, onEtdChange };
}

import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { quantity } from '#domain/schemas/fields.js';
import { toast } from '../components/overlays/toast';
import { newId } from '../device/newId';
import { retryWrite } from '../offline/queue';
import {
  baseVersion,
  dropEdits,
  dropUnsent,
  editsStand,
  isEdit,
  overrule,
  queueTypedEdits,
  typeEdit,
  useTypedEdits,
} from '../offline/typedEdits';
import { useWaiting } from '../offline/useWaiting';
import { rfqsService } from '../services/rfqsService';
import { useRequest, useRequestStep } from './requests';

// Each save carries all the lines, so a long request waits longer, and spares a ship's link.
const pauseBeforeSaving = ({ isNew, fields }) => (isNew ? 0 : 1000 + 10 * (fields.lines?.length ?? 0));

/** Why a typed quantity cannot be saved. An empty one can, in a draft. */
export const quantityProblem = (qty) => qty && quantity.safeParse(qty).error?.issues[0].message;

export const newLine = ({ itemCode = null, name, description, qty, unit, remark = null }) => ({
  id: newId(),
  itemCode,
  name: name ?? description,
  description: description ?? name,
  qty,
  unit,
  remark,
});

/** The change that puts a line in its place, or a new one at the end. */
export const withLine =
  (line) =>
  ({ lines }) => ({
    lines: lines.some(({ id }) => id === line.id)
      ? lines.map((other) => (other.id === line.id ? line : other))
      : [...lines, line],
  });

export const withoutLine =
  (line) =>
  ({ lines }) => ({ lines: lines.filter(({ id }) => id !== line.id) });

function useSavingItself(typed, save) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!typed || !isFocused) return undefined;
    const isHalfTyped = () => typed.fields.lines?.some(({ qty }) => quantityProblem(qty));
    const timer = setTimeout(() => isHalfTyped() || save(), pauseBeforeSaving(typed));
    return () => clearTimeout(timer);
  }, [typed, isFocused, save]);

  useEffect(() => {
    if (!isFocused) return undefined;
    const stop = focusManager.subscribe((isInFront) => isInFront || save());
    return () => {
      stop();
      save();
    };
  }, [isFocused, save]);
}

/**
 * A request's draft, for each screen that edits it. Without an id it is `start`, and the first change creates it and
 * calls `onCreated(id)`. `change` takes fields, or a function from the request to them.
 */
export function useRequestDraft(givenId, { start, onCreated } = {}) {
  const [nextId, setNextId] = useState(newId);
  const id = givenId ?? nextId;
  const query = useRequest(givenId);
  const typed = useTypedEdits(id);
  const { writes, refused } = useWaiting(id);
  const step = useRequestStep();

  const saved = givenId ? query.data : start && { ...start, id, isNew: true };
  const request = saved && { ...saved, ...typed?.fields };
  const refusal = refused && isEdit(refused) ? refused.refusal : undefined;
  const hasConflict = refusal?.code === 'version_conflict';

  // The outbox holds a write back while it is edited, but here a correction simply follows it.
  const heldId = refusal?.code === 'held' && refused.id;
  useEffect(() => void (heldId && retryWrite(heldId)), [heldId]);

  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { saved, request, hasConflict, onCreated };
  });

  const change = useCallback(
    (fields) => typeEdit(latest.current.saved, typeof fields === 'function' ? fields : () => fields),
    [],
  );

  const queue = useCallback(async () => {
    const { request: shown } = latest.current;
    const describe = ({ isNew, fields, version }) => rfqsService[isNew ? 'create' : 'change'](shown, fields, version);
    const { error } = await queueTypedEdits(shown.id, describe, ({ isNew }) => {
      if (!isNew) return;
      latest.current.onCreated?.(shown.id);
      setNextId(newId());
    });
    if (error) toast.error(error.message);
  }, []);

  const save = useCallback(() => latest.current.request && !latest.current.hasConflict && queue(), [queue]);
  useSavingItself(typed, save);

  /** Creates a new draft now, for what needs its id. */
  const begin = useCallback(async () => {
    if (latest.current.saved.isNew) change({});
    await save();
  }, [change, save]);

  /** Saves now, and resolves to whether nothing was refused. */
  async function flush() {
    await save();
    return editsStand(id);
  }

  return {
    flush,
    query: { ...query, data: request },
    request,
    refusal,
    hasConflict,
    isSaved: Boolean(givenId) && !typed && writes.length === 0,
    change,
    begin,

    /** Saves, then takes the step `send` or `handOver`. Resolves to whether it is on its way. */
    async pass(action) {
      const version = baseVersion(saved);
      return (await flush()) && (await step.send(action, request, version)).status !== 'refused';
    },

    async remove() {
      const isUnknownToServer = writes.some((write) => write.creates && (!write.isTried || write.refusal));
      await dropUnsent(id);
      return isUnknownToServer || (await step.send('remove', request)).status !== 'refused';
    },

    keepMine() {
      overrule(saved);
      return queue();
    },

    takeTheirs: () => dropEdits(id),
  };
}

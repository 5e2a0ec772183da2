import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newId } from '../device/newId';
import { ApiError } from '../services/ApiError';
import { setDraft, useDrafts } from './drafts';
import { useQueue } from './queue';
import { useLeaveWarning } from './useLeaveWarning';
import { useSubmitWrite } from './useWrite';

async function outcomeOf(call) {
  try {
    return { status: 'sent', answer: await call };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { status: 'refused', error };
  }
}

/** Splits the server's field errors into those that the form has a field for, and a message with all the rest. */
function sortRefusal({ message, fields }, values) {
  const entries = Object.entries(fields ?? {});
  const placed = entries.filter(([path]) => get(values, path) !== undefined && !Array.isArray(get(values, path)));
  const others = entries.filter((entry) => !placed.includes(entry)).map(([, text]) => text);
  const isAllPlaced = placed.length > 0 && others.length === 0;
  return { placed, message: isAllPlaced ? null : [...new Set([message, ...others])].join(' ') };
}

function markFields(setError, placed) {
  placed.forEach(([path, message], index) => setError(path, { type: 'server', message }, { shouldFocus: index === 0 }));
}

const queuedWrite = (isIt) => useQueue.getState().writes.find(isIt);

/**
 * A react-hook-form form that checks `schema` and then queues `write(values, newRecordId)`, or awaits `call(values)`
 * where nothing may be kept on the device. See docs/app-data.md.
 */
export function useAppForm({ schema, defaultValues, write, call, draft, onDone }) {
  const { t } = useTranslation('outbox');
  const writeId = useRoute().params?.writeId;
  const [start] = useState(() => {
    const reopened = write && queuedWrite(({ id }) => id === writeId);
    return {
      reopened,
      typed: reopened?.values ?? (draft && useDrafts.getState()[draft]),
      refusal: reopened?.refusal?.status ? sortRefusal(reopened.refusal, reopened.values) : { placed: [] },
    };
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { ...defaultValues, ...start.typed } });
  const { setError, subscribe, formState } = form;
  const [refusal, setRefusal] = useState(start.refusal.message ?? null);
  const submitWrite = useSubmitWrite();
  const recordId = useRef(start.reopened?.creates ? start.reopened.record.id : null);
  const phase = useRef('typing');

  useEffect(() => markFields(setError, start.refusal.placed), [setError, start]);
  useEffect(() => {
    if (!draft) return undefined;
    const callback = ({ values }) => phase.current !== 'done' && setDraft(draft, values);
    return subscribe({ formState: { values: true }, callback });
  }, [draft, subscribe]);
  useLeaveWarning(
    Boolean(write) && !draft && formState.isDirty,
    () => phase.current === 'done',
    () => phase.current === 'saving',
  );

  function queue(values) {
    recordId.current ??= newId();
    const described = write(values, recordId.current);
    if (!described.edit) return submitWrite(described);
    // A corrected write takes the place of the refused one, and so of each correction before it.
    const replaces = queuedWrite(({ order }) => order === start.reopened?.order)?.id;
    return submitWrite({ replaces, values: form.getValues(), ...described });
  }

  async function save(values) {
    setRefusal(null);
    const outcome = await (write ? queue(values) : outcomeOf(call(values)));
    if (outcome.status === 'refused') {
      const { placed, message } = sortRefusal(outcome.error, form.getValues());
      markFields(setError, placed);
      setRefusal(message);
      return;
    }
    phase.current = 'done';
    recordId.current = null;
    form.reset(form.getValues());
    if (draft) setDraft(draft, undefined);
    await onDone?.(outcome);
  }

  async function submit() {
    if (phase.current !== 'typing') return;
    phase.current = 'saving';
    try {
      await form.handleSubmit(save)();
    } finally {
      phase.current = 'typing';
    }
  }

  // The field at fault may be out of sight of the button.
  const reminder = Object.keys(formState.errors).length > 0 ? t('checkFields') : null;
  return { ...form, submit, isSubmitting: formState.isSubmitting, refusal: refusal ?? reminder };
}

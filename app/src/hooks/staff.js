import { operatorSchema } from '#domain/schemas/operator.js';
import { confirm } from '../components/overlays/confirm';
import { toast } from '../components/overlays/toast';
import { useAppForm } from '../offline/useAppForm';
import { refreshAll } from '../query/staleness';
import { useCall } from '../query/useCall';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { staffService } from '../services/staffService';

/** A form whose values go straight to the server, as the call `describe(values)`. */
export const useStaffForm = ({ describe, ...form }) =>
  useAppForm({ ...form, call: (values) => staffService.send(describe(values)).finally(refreshAll) });

/**
 * Gives `act(record, question?)`, which asks first, makes the call `describe(record, reason)` and shows a refusal.
 * It resolves to whether the action was taken.
 */
export function useStaffAction(describe) {
  const { send } = useCall(describe);
  return async (record, question) => {
    const reason = question && (await confirm(question));
    if (reason === false) return false;
    const { error } = await send(record, reason);
    if (error) toast.error(error.message);
    return !error;
  };
}

export const useWorkQueue = (type) => useList(staffService.queue({ type }));

export const useWorkCounts = () => useWorkQueue().data?.counts ?? {};

export const useStaffLog = (params) => useList(staffService.log(params));

export const useOperator = () => useRecord(staffService.operator());

export const useOperatorForm = (operator, onDone) =>
  useStaffForm({
    schema: operatorSchema,
    defaultValues: {
      ...operator,
      ...Object.fromEntries(['email', 'phone', 'address', 'bankDetails'].map((name) => [name, operator[name] ?? ''])),
    },
    describe: staffService.changeOperator,
    onDone,
  });

import { useEffect, useRef, useState } from 'react';
import { toast } from '../components/overlays/toast';
import { playSuccessHaptic } from '../device/haptics';
import { submitWrite } from './queue';

/** Submits writes. One that is refused while the screen is open returns to the screen; a later one stays in the outbox. */
export function useSubmitWrite() {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return async (write) => {
    const outcome = await submitWrite(write, () => isMounted.current && !write.merges && !write.replaces);
    if (outcome.status === 'sent' && !write.merges) playSuccessHaptic();
    return outcome;
  };
}

/** A button's write: `send(...args)` queues `describe(...args)`, shows a refusal, and resolves to the outcome. */
export function useWrite(describe) {
  const submit = useSubmitWrite();
  const [underWay, setUnderWay] = useState(0);

  async function send(...args) {
    const write = describe(...args);
    setUnderWay((count) => count + 1);
    const outcome = await submit(write);
    setUnderWay((count) => count - 1);
    if (outcome.error && outcome.error.code !== 'cancelled') toast.error(outcome.error.message);
    return outcome;
  }

  return { send, isSending: underWay > 0 };
}

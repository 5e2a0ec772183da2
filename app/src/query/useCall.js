import { useRef, useState } from 'react';
import { ApiError } from '../services/ApiError';
import { client } from '../services/client';
import { refreshAll } from './staleness';

const IDLE = { isSending: false, progress: 0, error: null };

/** The state of `exchange(args, controls)`, which may be several calls. */
export function useExchange(exchange) {
  const [state, setState] = useState(IDLE);
  const controller = useRef(null);

  async function send(...args) {
    controller.current = new AbortController();
    const onProgress = (progress) => setState({ ...IDLE, isSending: true, progress });
    onProgress(0);
    try {
      const answer = await exchange(args, { signal: controller.current.signal, onProgress });
      setState(IDLE);
      return { status: 'sent', answer };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setState({ ...IDLE, error: error.code === 'cancelled' ? null : error });
      return { status: 'refused', error };
    }
  }

  return { ...state, send, cancel: () => controller.current?.abort() };
}

/**
 * A call that goes straight to the server and is never kept: a staff action, one with a password, or one that saves
 * nothing (`savesNothing: true`), such as reading a spreadsheet.
 */
export const useCall = (describe) =>
  useExchange(async (args, controls) => {
    const call = describe(...args);
    const answer = await client.request({ ...call, ...controls });
    if (call.method && !call.savesNothing) refreshAll();
    return answer;
  });

/** Fetches the file `describe(...args)` = `{path, params?, name}`. The outcome's `answer` is the file. */
export const useDownload = (describe) =>
  useExchange((args, controls) => client.download({ ...describe(...args), ...controls }));

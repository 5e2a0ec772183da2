import { useEffect, useEffectEvent, useState } from 'react';
import { useCall } from '../query/useCall';
import { staffService } from '../services/staffService';
import { setToken } from '../session/token';

const CONSOLE_PATH = /^\/staff(\/[\w-]+)*$/;

/** In the phone app: the address, with a one-time code, that signs a WebView in and leads it to `path`. */
export function useEntryAddress(path) {
  const { send, error } = useCall(staffService.askForCode);
  const [code, setCode] = useState();
  const retry = () => send().then(({ answer }) => setCode(answer?.code));
  const ask = useEffectEvent(retry);
  useEffect(() => void ask(), []);
  return { address: code && `/staff/enter?code=${code}&to=${encodeURIComponent(path)}`, error, retry };
}

/** In the WebView: spends the code, then loads the page afresh so that the code leaves the history. Gives any error. */
export function useEntry({ code, to }) {
  const { send, error } = useCall(staffService.spendCode);
  const enter = useEffectEvent(async () => {
    const { answer } = await send(code);
    if (!answer) return;
    await setToken(answer.token);
    window.location.replace(CONSOLE_PATH.test(to) ? to : '/staff');
  });
  useEffect(() => void enter(), []);
  return error;
}

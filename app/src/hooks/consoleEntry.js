import { useEffect, useEffectEvent, useState } from 'react';
import { useCall } from '../query/useCall';
import { staffService } from '../services/staffService';

/** For the phone app: `path` with the one-time code that signs its WebView in. */
export function useEntryAddress(path) {
  const { send, error } = useCall(staffService.askForCode);
  const [code, setCode] = useState();
  const retry = () => send().then(({ answer }) => setCode(answer?.code));
  const ask = useEffectEvent(retry);
  useEffect(() => void ask(), []);
  // In the fragment, which no server or proxy logs.
  return { address: code && `${path}#code=${code}`, error, retry };
}

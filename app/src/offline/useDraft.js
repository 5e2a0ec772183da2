import { useCallback, useState } from 'react';
import { setDraft, useDrafts } from './drafts';

/** Like `useState`, but kept on the device for this user under `name`: `[value, setValue, clear]`. */
export function useDraft(name, initial) {
  const [first] = useState(initial);
  const value = useDrafts((drafts) => drafts[name]) ?? first;
  const setValue = useCallback(
    (next) => setDraft(name, typeof next === 'function' ? next(useDrafts.getState()[name] ?? first) : next),
    [name, first],
  );
  const clear = useCallback(() => setDraft(name, undefined), [name]);
  return [value, setValue, clear];
}

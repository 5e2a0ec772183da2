import { useMemo } from 'react';
import { recordWithPreviews } from '../offline/previews';
import { useWaiting } from '../offline/useWaiting';
import { useSession } from '../session/session';

/** The session's `user` or `company`, with the changes that wait to be sent. */
export function useSessionRecord(name) {
  const record = useSession((session) => session[name]);
  const { writes } = useWaiting(record?.id);
  return useMemo(() => recordWithPreviews(record, record?.id, writes), [record, writes]);
}

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { recordWithPreviews } from '../offline/previews';
import { recordOptions } from './readOptions';
import { useRead } from './useRead';

/** One answer of the server, from the cache first, with the user's unsent changes. Pass null to read nothing. */
export function useRecord(read) {
  const { writes, options, dataOf, stateOf } = useRead(read);
  const query = useQuery({ ...recordOptions(read || {}), ...options });
  const answer = dataOf(query);
  const id = read?.id;
  const data = useMemo(() => (id ? recordWithPreviews(answer, id, writes) : answer), [answer, id, writes]);
  return { data, ...stateOf(query, data !== undefined) };
}

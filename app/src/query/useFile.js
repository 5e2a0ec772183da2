import { useQuery } from '@tanstack/react-query';
import { toast } from '../components/overlays/toast';
import { releaseFile } from '../device/files';
import { shareFile } from '../device/share';
import { client } from '../services/client';
import { queryClient } from './queryClient';
import { useDownload } from './useCall';
import { useRead } from './useRead';

// A fetched file goes with its read: once it has been out of view for a while, and at sign-out.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.queryKey[0].kind === 'file' && query.state.data) releaseFile(query.state.data);
});

/** A picture or document behind the session, `{path, name}`, as a local file whose `uri` can be shown. */
export function useFile(read) {
  const { options, stateOf } = useRead(read);
  const query = useQuery({
    queryKey: [{ kind: 'file', path: read?.path, params: read?.params }],
    queryFn: () => client.download(read),
    meta: { isSteady: true },
    staleTime: read?.isSteady ? Infinity : 0,
    gcTime: read?.isSteady ? 10 * 60 * 1000 : 0,
    refetchOnWindowFocus: false,
    ...options,
  });
  return { file: query.data, ...stateOf(query, Boolean(query.data)) };
}

/** `save(...args)` fetches `{path, params?, name}` and opens the share sheet, or on the web saves it to Downloads. */
export function useSaveFile(describe) {
  const { send, isSending } = useDownload(describe);

  async function save(...args) {
    const { answer, error } = await send(...args);
    if (error) toast.error(error.message);
    else await shareFile(answer);
  }

  return { save, isSaving: isSending };
}

import { useShallow } from 'zustand/react/shallow';
import { useQueue } from './queue';

/** The unsent writes about one record. `refused` is the first that is back in the user's hands. */
export function useWaiting(recordId) {
  const isAboutIt = ({ record }) => Boolean(record) && record.id === recordId;
  const writes = useQueue(useShallow((state) => state.writes.filter(isAboutIt)));
  return { writes, isWaiting: writes.length > 0, refused: writes.find((write) => write.refusal) };
}

/** The share of a write that has gone out, from 0 to 1, or undefined while it is not under way. */
export const useWriteProgress = (writeId) => useQueue((state) => state.progress[writeId]);

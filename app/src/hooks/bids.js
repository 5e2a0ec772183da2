import { useState } from 'react';
import { confirm } from '../components/overlays/confirm';
import { useWrite } from '../offline/useWrite';

/**
 * A write that asks first. `(question, ...args)` queues `describe(...args, reason)`, and resolves to the outcome, or to
 * nothing if the user thinks better of it.
 */
export function useConfirmedWrite(describe) {
  const { send } = useWrite(describe);
  return async (question, ...args) => {
    const answer = await confirm(question);
    return answer ? send(...args, answer) : undefined;
  };
}

/** The selected bid, or the only selectable one. A revision has a new id, so among several it must be selected again. */
export function useBidChoice(bids, canChoose) {
  const [chosenId, choose] = useState(null);
  const candidates = bids.filter(canChoose);
  const chosen = candidates.length === 1 ? candidates[0] : candidates.find(({ id }) => id === chosenId);
  return { chosen, choose, canChoose };
}

/** A form's `blank` values, filled in from `record` where it has them. */
export const filledFrom = (blank, record) =>
  Object.fromEntries(Object.entries(blank).map(([name, value]) => [name, record?.[name] ?? value]));

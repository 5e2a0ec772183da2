import { dayOf } from './days.js';
import { requiredByFor } from './rfqs.js';

export const ETD_BEFORE_ETA = 'The ETD cannot be before the ETA.';

const differsIn = (fields) => (before, after) => fields.some((field) => before[field] !== after[field]);

export const hasMoved = differsIn(['port', 'eta', 'etd']);

export const hasNewBerthOrAgent = differsIn(['berth', 'agent', 'agentPhone']);

/** A draft's required-by day follows its call. One that the buyer chose stays, as long as the ship can still meet it. */
export function requiredByAfterMove(requiredBy, { before, after, today }) {
  const wasChosen = requiredBy && ![dayOf(before.eta), requiredByFor(before, today)].includes(requiredBy);
  const stillFits = before.port === after.port && requiredBy <= dayOf(after.etd);
  return wasChosen && stillFits ? requiredBy : requiredByFor(after, today);
}

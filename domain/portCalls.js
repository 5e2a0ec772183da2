import { dayOf, daysBetween } from './days.js';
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

/** Whether the `portCall` that a request or an order is tied to has moved away from its delivery `port`. */
export const isDiverted = ({ port, portCall }) => Boolean(portCall) && portCall.port !== port;

/** The call at `port` whose ETA is closest to `day`, or undefined when `calls` has none at that port. */
export function findClosestCall(calls, port, day) {
  const getDistance = ({ eta }) => Math.abs(daysBetween(day, dayOf(eta)));
  return calls.filter((call) => call.port === port).sort((a, b) => getDistance(a) - getDistance(b))[0];
}

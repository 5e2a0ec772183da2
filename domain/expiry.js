import { todayIn } from './days.js';

/** An offer is good to the end of its last day, in the time zone of the company that asked for it. */
export const hasExpired = (validUntil, timeZone) => Boolean(validUntil) && validUntil < todayIn(timeZone);

import { inDays } from './supply.js';

/** Alongside from the morning of one day to the evening of another, each counted from today. */
export const stay = (from, to) => ({ eta: `${inDays(from)}T06:00`, etd: `${inDays(to)}T18:00` });

export const portCallFields = (fields) => ({ port: 'SGSIN', ...stay(5, 6), ...fields });

export const createPortCall = (owner, vessel, fields) =>
  owner.post(`/vessels/${vessel.id}/port-calls`, portCallFields(fields));

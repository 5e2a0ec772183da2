import { createOwner } from './accounts.js';
import { inDays } from './supply.js';
import { createVessel } from './vessels.js';

/** Alongside from the morning of one day to the evening of another, each counted from today. */
export const stay = (from, to) => ({ eta: `${inDays(from)}T06:00`, etd: `${inDays(to)}T18:00` });

export const portCallFields = (fields) => ({ port: 'SGSIN', ...stay(5, 6), ...fields });

export const createPortCall = (owner, vessel, fields) =>
  owner.post(`/vessels/${vessel.id}/port-calls`, portCallFields(fields));

/** A new owner's vessel with a call, and the `request` fields that tie a request to that call. */
export async function planCall(fields) {
  const owner = await createOwner();
  const vessel = await createVessel(owner);
  const call = await createPortCall(owner, vessel, fields);
  const move = (changes) => owner.patch(`/port-calls/${call.id}`, changes);
  return { owner, vessel, call, move, request: { vesselId: vessel.id, portCallId: call.id, requiredBy: null } };
}

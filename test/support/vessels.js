import { isValidImo } from '#domain/imo.js';

let lastImo = 9100000;

export function nextImo() {
  do lastImo += 1;
  while (!isValidImo(String(lastImo)));
  return String(lastImo);
}

export const vesselFields = (fields) => ({
  name: 'Polar Tern',
  imo: nextImo(),
  type: 'bulk_carrier',
  flag: 'NO',
  dwt: 63500,
  ...fields,
});

export const createVessel = (owner, fields) => owner.post('/vessels', vesselFields(fields));

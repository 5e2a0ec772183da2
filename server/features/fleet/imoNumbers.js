// An IMO number is unique within a company only: an owner and its manager may both register a ship.
import { Vessel } from '#models/fleet.js';
import { conflict } from '#platform/errors.js';

/** For each of these IMO numbers that the fleet has already, the sentence that says so. */
export async function findTakenImos(companyId, imos) {
  const holders = await Vessel.findAll({
    where: { companyId, imo: imos, deletedAt: null },
    attributes: ['imo', 'name'],
    raw: true,
  });
  return new Map(holders.map(({ imo, name }) => [imo, `${name} in your fleet already has this IMO number.`]));
}

export async function assertImoIsFree(companyId, imo) {
  const message = (await findTakenImos(companyId, [imo])).get(imo);
  if (message) throw conflict(message, { fields: { imo: message } });
}

/** The refusal names each vessel of the list whose number is taken, in the fleet or earlier in the list. */
export async function assertImosAreFree(companyId, vessels) {
  const taken = await findTakenImos(
    companyId,
    vessels.map(({ imo }) => imo),
  );
  const clashes = [];
  vessels.forEach(({ imo, name }, index) => {
    if (taken.has(imo)) clashes.push({ imo, path: `vessels.${index}.imo` });
    else taken.set(imo, `${name} in this list has the same IMO number.`);
  });
  if (clashes.length === 0) return;
  throw conflict(`No vessel was added. IMO ${clashes[0].imo}: ${taken.get(clashes[0].imo)}`, {
    fields: Object.fromEntries(clashes.map(({ imo, path }) => [path, taken.get(imo)])),
  });
}

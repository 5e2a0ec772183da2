import { isValidImo } from '#domain/imo.js';
import { findTakenImos } from '../imoNumbers.js';
import { readFleetList } from './readFleetList.js';

/** Reads a fleet list, and marks the ships that the company has already with `inFleet`. */
export async function importFleetList({ companyId }, bytes, choice) {
  const list = await readFleetList(bytes, choice);
  const taken = await findTakenImos(companyId, list.rows.map(({ imo }) => imo).filter(isValidImo));
  const rows = list.rows.map((row) => {
    const message = taken.get(row.imo);
    const problems = message ? [{ field: 'imo', message }, ...row.problems] : row.problems;
    return { ...row, inFleet: Boolean(message), problems };
  });
  return { ...list, rows };
}

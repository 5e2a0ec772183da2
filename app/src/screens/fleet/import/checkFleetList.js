import { t } from 'i18next';
import { vesselSchema } from '#domain/schemas/vessels.js';

/** The reader's own words name the cell, so they go before the schema's. */
function problemsOf(row, issues) {
  const messages = new Map();
  for (const {
    path: [field],
    message,
  } of issues) {
    if (!messages.has(field))
      messages.set(field, row.problems.find((problem) => problem.field === field)?.message ?? message);
  }
  return [...messages.values()];
}

/**
 * The rows of a fleet list with what the user has added: a type and a flag to `fill` in wherever one is missing, and
 * `corrections` by row number. Each gets a `state`, and a ready one its `vessel`.
 */
export function checkFleetList(rows, { fill, corrections }) {
  const rowByImo = new Map();
  return rows.map((read) => {
    const row = { ...read, type: read.type ?? fill.type, flag: read.flag ?? fill.flag, ...corrections[read.row] };
    if (row.isLeftOut) return { ...row, state: 'leftOut', problems: [] };
    if (row.inFleet && row.imo === read.imo) return { ...row, state: 'inFleet', problems: [] };

    const { data: vessel, error } = vesselSchema.safeParse(row);
    if (error) return { ...row, state: 'open', problems: problemsOf(read, error.issues) };
    if (rowByImo.has(vessel.imo)) {
      return { ...row, state: 'open', problems: [t('fleet:import.sameImo', { row: rowByImo.get(vessel.imo) })] };
    }
    rowByImo.set(vessel.imo, row.row);
    return { ...row, state: 'ready', problems: [], vessel };
  });
}

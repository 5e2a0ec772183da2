import { selectRows } from './connection.js';

/** The next number of a series, from 1. The row stays locked until the commit, so the series has no gaps. */
export async function nextNumber(series) {
  const [{ value }] = await selectRows(
    `INSERT INTO counters (series, value) VALUES ($series, 1)
     ON CONFLICT (series) DO UPDATE SET value = counters.value + 1 RETURNING value`,
    { series },
  );
  return value;
}

/** A reference to read out on the phone, such as `RFQ-2027-0012`. Each company counts its own, from 1 each year. */
export async function nextReference(prefix, companyId) {
  const stem = `${prefix}-${new Date().getUTCFullYear()}`;
  return `${stem}-${String(await nextNumber(`${companyId}:${stem}`)).padStart(4, '0')}`;
}

// Ranks are read from running totals, so their cost does not grow with the number of entries.
import { PointsTotal } from '#models/points.js';
import { selectRows } from '#platform/database/connection.js';
import { findRow } from '#platform/database/plainRows.js';
import { listPage, pageWindow } from '#platform/http/paging.js';

// By UTC, so that every company competes in the same month.
const monthOf = (instant) => instant.toISOString().slice(0, 7);

const storedPeriod = (period) => (period === 'all' ? 'all' : monthOf(new Date()));

const OPEN_COMPANIES_ABOVE = `t.period = $period AND t.points > $points
  AND t."companyId" NOT IN (SELECT id FROM companies WHERE "closedAt" IS NOT NULL)`;

/** Adds `points`, which may be negative, to an entry's company: for all time, and for the month of the entry. */
export async function addToLeaderboard({ companyId, at }, points) {
  if (!companyId) return;
  await selectRows(
    `INSERT INTO points_totals (period, "companyId", points) VALUES ('all', $companyId, $points), ($month, $companyId, $points)
     ON CONFLICT (period, "companyId") DO UPDATE SET points = points_totals.points + excluded.points RETURNING period`,
    { companyId, points, month: monthOf(at) },
  );
}

async function countAbove(period, points) {
  const sql = `SELECT COUNT(*) AS count FROM points_totals t WHERE ${OPEN_COMPANIES_ABOVE}`;
  return (await selectRows(sql, { period, points }))[0].count;
}

/** A company's `{rank, points}` for `month` or `all`. With no points it has no rank. */
export async function standingOf(companyId, periodName) {
  const period = storedPeriod(periodName);
  const points = (await findRow(PointsTotal, { where: { period, companyId } }))?.points ?? 0;
  return { rank: points > 0 ? (await countAbove(period, points)) + 1 : null, points };
}

export async function readLeaderboard({ companyId, companyName }, query) {
  const period = storedPeriod(query.period);
  const { limit, offset } = pageWindow(query);
  const rows = await selectRows(
    `SELECT t."companyId", c.name, t.points FROM points_totals t JOIN companies c ON c.id = t."companyId"
     WHERE ${OPEN_COMPANIES_ABOVE} ORDER BY t.points DESC, c.name, c.id LIMIT $limit OFFSET $offset`,
    { period, points: 0, limit, offset },
  );

  // Equal points share a rank, also across the edge of a page.
  let rank = rows.length > 0 && offset > 0 ? (await countAbove(period, rows[0].points)) + 1 : 1;
  const items = rows.map((row, index) => {
    if (index > 0 && row.points < rows[index - 1].points) rank = offset + index + 1;
    return { rank, ...row };
  });
  return {
    ...listPage(query, items, await countAbove(period, 0)),
    own: companyId && { ...(await standingOf(companyId, query.period)), companyId, name: companyName },
  };
}

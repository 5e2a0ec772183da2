import { v7 as orderedId } from 'uuid';
import { POINTS } from '#domain/points.js';
import { PointsEntry } from '#models/points.js';
import { selectRows } from '#platform/database/connection.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { addToLeaderboard } from './leaderboard.js';

/** Gives a user an action's points, unless that action has earned them for `record` already. */
export async function earnPoints({ userId, companyId }, action, record) {
  const entry = { id: orderedId(), userId, companyId, action, record, points: POINTS[action], at: new Date() };
  const added = await selectRows(
    `INSERT INTO points_entries (id, "userId", "companyId", action, record, points, at)
     VALUES ($id, $userId, $companyId, $action, $record, $points, $at) ON CONFLICT DO NOTHING RETURNING id`,
    entry,
  );
  if (added.length > 0) await addToLeaderboard(entry, entry.points);
}

/** The caller holds the user's lock, and has checked the balance under it. */
export const spendPoints = (userId, redemptionId, cost) =>
  PointsEntry.create({ userId, action: 'redemption', record: redemptionId, points: -cost, at: new Date() });

/** Undoes an entry. It stays in the history, so that the user can see why the balance moved. */
export async function takeBackPoints(action, record) {
  const entry = await PointsEntry.findOne({ where: { action, record, takenBackAt: null }, lock: ROW_LOCK });
  if (!entry) return;
  await entry.update({ takenBackAt: new Date() });
  await addToLeaderboard(entry, -entry.points);
}

/** Below 0 when points were spent and then taken back. */
export async function pointsBalance(userId) {
  const [{ balance }] = await selectRows(
    'SELECT COALESCE(SUM(points), 0) AS balance FROM points_entries WHERE "userId" = $userId AND "takenBackAt" IS NULL',
    { userId },
  );
  return balance;
}

import { POINTS } from '#domain/points.js';
import { PointsEntry } from '#models/points.js';

/** Gives a user an action's points, unless that action has earned them for `record` already. */
export const earnPoints = ({ userId, companyId }, action, record) =>
  PointsEntry.bulkCreate([{ userId, companyId, action, record, points: POINTS[action] }], { ignoreDuplicates: true });

export const takeBackPoints = (action, record) => PointsEntry.destroy({ where: { action, record } });

export const pointsBalance = async (userId) => (await PointsEntry.sum('points', { where: { userId } })) ?? 0;

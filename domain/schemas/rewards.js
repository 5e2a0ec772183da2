import * as z from 'zod/mini';
import { LEADERBOARD_PERIODS } from '../points.js';
import { REDEMPTION_STATUSES } from '../rewards.js';
import { id, listQuery, optionalText, text, wholeNumber } from './fields.js';

const cost = wholeNumber(1, 1_000_000);

const rewardFields = z.object({
  name: text(80),
  description: optionalText(300),
  cost,
  onOffer: z.optional(z.boolean()),
});

export const rewardSchema = z.extend(rewardFields, { id: z.optional(id) });

export const rewardChangesSchema = z.partial(rewardFields);

/** `cost` is the one that the user saw. */
export const redemptionSchema = z.object({ id: z.optional(id), rewardId: id, cost: z.optional(cost) });

export const fulfilmentSchema = z.object({ note: optionalText(500) });

export const redemptionListQuery = listQuery({ status: z.enum(REDEMPTION_STATUSES) });

export const leaderboardQuery = listQuery({ period: z.enum(LEADERBOARD_PERIODS) });

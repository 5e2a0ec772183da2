/** The points that each action earns, once for its record. */
export const POINTS = {
  quote_sent: 5,
  order_placed: 20,
  delivery_completed: 20,
  review: 5,
  referral_qualified: 100,
};

export const LEADERBOARD_PERIODS = ['month', 'all'];

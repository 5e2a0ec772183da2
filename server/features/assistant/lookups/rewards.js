import { countOf } from '#domain/countOf.js';
import { readRoute } from './api.js';
import { formatEnum, joinLimited, joinSentences, MAX_ROWS } from './format.js';

const LEADERS_SHOWN = 3;

export const points = {
  description: 'The user’s points balance, the rewards on offer, and what the user has redeemed.',
  async run(actor) {
    const { balance, items: entries } = await readRoute(actor, '/points', { pageSize: 3 });
    const { items: rewards } = await readRoute(actor, '/rewards', { pageSize: MAX_ROWS });
    const { items: redemptions } = await readRoute(actor, '/redemptions', { pageSize: 3 });
    const earned = entries.filter((entry) => entry.points > 0 && !entry.takenBackAt);
    return {
      source: 'records',
      text: joinSentences(
        `You have ${countOf(balance, 'point')}`,
        earned.length > 0 &&
          `Last earned: ${joinLimited(earned.map((entry) => `${entry.points} (${formatEnum(entry.action)})`))}`,
        redemptions.length === 0 && 'You have redeemed nothing yet',
        redemptions.length > 0 &&
          `Last redeemed: ${joinLimited(redemptions.map(({ name, status }) => `${name} (${status})`))}`,
      ),
      rows: rewards.map(({ name, cost }) => ({
        title: name,
        text: `${countOf(cost, 'point')}. ${cost <= balance ? 'You can redeem this.' : `You need ${cost - balance} more.`}`,
        link: { screen: 'Rewards' },
      })),
      links: [{ screen: 'PointsHistory' }],
    };
  },
};

export const leaderboard = {
  description: 'The company’s rank on the leaderboard and the leaders, this month and of all time.',
  async run(actor) {
    const describePeriod = async (period, label) => {
      const { own, items } = await readRoute(actor, '/leaderboard', { period, pageSize: LEADERS_SHOWN });
      return joinSentences(
        own?.rank
          ? `${label} your company has rank ${own.rank}, with ${countOf(own.points, 'point')}`
          : `${label} your company has no rank yet`,
        items.length > 0 &&
          `At the top: ${joinLimited(items.map((entry) => `${entry.rank}. ${entry.name} (${entry.points})`))}`,
      );
    };
    return {
      source: 'records',
      text: `${await describePeriod('month', 'This month')}\n\n${await describePeriod('all', 'Of all time')}`,
      links: [{ screen: 'Leaderboard' }],
    };
  },
};

export const referral = {
  description: 'The user’s referral code and link, and the status of each invitee.',
  async run(actor) {
    const { code, link, invitees } = await readRoute(actor, '/referral');
    // An answer is stored, so it leaves out addresses, which must go when their owners delete their accounts.
    const inviteeTexts = invitees.map(({ companyName, status }) => `${companyName ?? 'one by e-mail'} (${status})`);
    return {
      source: 'records',
      text: joinSentences(
        `Your referral code is ${code} (${link})`,
        invitees.length > 0 ? `Invitees: ${joinLimited(inviteeTexts)}` : 'Nobody has used it yet',
      ),
      links: [{ screen: 'Referral' }],
    };
  },
};

import { Op } from 'sequelize';
import { addDays, todayIn } from '#domain/days.js';
import { BannerVisit } from '#models/banners.js';
import { selectRows } from '#platform/database/connection.js';
import { inTransaction } from '#platform/database/transaction.js';
import { notFound } from '#platform/errors.js';
import { findBanner, showsTo } from '../policy.js';

async function countOnce(counter, { bannerId, day, userId }) {
  const firstToday = await selectRows(
    `INSERT INTO banner_visits ("bannerId", day, "userId", counter) VALUES ($bannerId, $day, $userId, $counter)
     ON CONFLICT DO NOTHING RETURNING day`,
    { bannerId, day, userId, counter },
  );
  if (firstToday.length === 0) return;
  await selectRows(
    `INSERT INTO banner_days ("bannerId", day, ${counter}) VALUES ($bannerId, $day, 1)
     ON CONFLICT ("bannerId", day) DO UPDATE SET ${counter} = banner_days.${counter} + 1 RETURNING day`,
    { bannerId, day },
  );
}

/** A user counts once a day, so no reload or script can raise a supplier's figures. */
const counting = (counters) => async (actor, bannerId) => {
  const banner = await findBanner({ id: bannerId });
  if (!showsTo(actor, banner)) throw notFound('banner');
  for (const counter of counters)
    await countOnce(counter, { bannerId, day: todayIn(banner.timeZone), userId: actor.userId });
};

export const countView = counting(['views']);

export const countTap = counting(['views', 'taps']);

export const forgetVisitsOf = (userId) => BannerVisit.destroy({ where: { userId } });

export const forgetOldVisits = () =>
  inTransaction(() => BannerVisit.destroy({ where: { day: { [Op.lt]: addDays(todayIn('UTC'), -1) } } }));

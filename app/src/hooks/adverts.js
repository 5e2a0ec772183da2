import { useEffect } from 'react';
import { isInsideItsDates } from '#domain/banners.js';
import { todayIn } from '#domain/days.js';
import { useCall } from '../query/useCall';
import { useFile } from '../query/useFile';
import { useIsInView } from '../query/useIsInView';
import { useRecord } from '../query/useRecord';
import { advertsService } from '../services/advertsService';
import { documentsService } from '../services/documentsService';
import { useSession } from '../session/session';

const countedViews = new Set();

/** The banners for a buyer. A saved copy that cannot be refreshed shows none: staff may have taken them down. */
export function useAdverts(category) {
  const isBuyer = useSession(({ user, company }) => company?.roles.includes('owner') && user.companyRole !== 'crew');
  const { data, isOutdated } = useRecord(isBuyer && advertsService.showing(category));
  return data && !isOutdated ? data.items.filter(isInsideItsDates) : [];
}

export const useBannerImage = (id) =>
  useFile(id && { ...documentsService.file({ id, name: 'banner.jpg' }), isSteady: true }).file;

/** Counts a view of a banner that is on the screen, and gives the way to count a tap. */
export function useAdvertCounts(banner) {
  const { send } = useCall(advertsService.count);
  const isInView = useIsInView();
  const view = [useSession(({ user }) => user?.id), banner.id, todayIn(banner.timeZone)].join();

  useEffect(() => {
    if (!isInView || countedViews.has(view)) return;
    countedViews.add(view);
    send(banner, 'views');
  });
  return () => send(banner, 'taps');
}

import { pushService } from '../device/pushService';
import { useSession } from '../session/session';
import { rootNavigation } from './root';
import { phaseOf } from './screens';

let tappedId = null;

/** A tap waits while the app starts, and while the user signs in. */
export function openTappedPush() {
  if (!tappedId || !rootNavigation.isReady() || phaseOf(useSession.getState()) !== 'member') return;
  rootNavigation.navigate('Notification', { id: tappedId });
  tappedId = null;
}

export const listenForPushTaps = () =>
  pushService?.onOpen(({ id }) => {
    tappedId = id;
    openTappedPush();
  });

import { create } from 'zustand';
import { recordError } from '../device/crashReports';
import { pushService } from '../device/pushService';
import { submitWrite } from '../offline/queue';
import { profileService } from '../services/profileService';
import { useSession } from '../session/session';

/** Whether this device refuses pushes. Never so in a build without a PushService. */
export const useIsPushDenied = create(() => false);

/** Asks for permission where the system still allows that, and gives the server this device's token. */
export async function registerForPush() {
  const { permission, token } = (await pushService?.register().catch(recordError)) ?? {};
  useIsPushDenied.setState(permission === 'denied');
  const { user } = useSession.getState();
  if (token && user && token !== user.pushToken) await submitWrite(profileService.setPushToken(user.id, token));
}

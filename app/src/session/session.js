import { create } from 'zustand';
import { createMutex } from '../offline/createMutex';
import { isOnline, onOnlineChange } from '../realtime/online';
import { authService } from '../services/authService';
import { client } from '../services/client';
import { takeConsoleCode } from '../device/hostApp';
import { TOKEN_KEY } from '../device/secureToken';
import { onOtherTabChange } from '../device/tabs';
import { eraseDeletedUsers } from './eraseUserWork';
import { loadToken, setToken, tokenStore } from './token';
import { forgetUser, openUserData, savedProfile } from './userData';

const NOBODY = { user: null, company: null, points: 0 };
const runExclusively = createMutex();
let userData = null;

/** `{status: 'starting' | 'signedOut' | 'signedIn', user, company, points}`. Takes a selector, like any zustand store. */
export const useSession = create(() => ({ status: 'starting', ...NOBODY }));

const fetchProfile = () => client.request(authService.profile());

function closeUserData() {
  useSession.setState({ status: 'signedOut', ...NOBODY }, true);
  userData?.close();
  userData = null;
}

/** Makes the open user the one whose token is held. */
async function followToken(knownProfile) {
  const { userId } = tokenStore.getState();
  if (!userId || userData) return;
  const profile = knownProfile ?? (await savedProfile(userId)) ?? (await fetchProfile());
  const opened = await openUserData(userId);
  if (tokenStore.getState().userId !== userId) return opened.close();
  userData = opened;
  opened.watchProfile(profile, (latest) => useSession.setState({ ...latest, status: 'signedIn' }));
}

/** The Staff Console's WebView is signed in as the phone app's user, or else as nobody. */
async function followPhoneApp() {
  const code = takeConsoleCode();
  if (!code) return;
  const { token } = await authService.spendConsoleCode(code).catch(() => ({ token: null }));
  await setToken(token);
}

async function resumeSession() {
  await loadToken();
  await followPhoneApp();
  // With no saved profile and no link there is nothing to show but the sign-in screen.
  await runExclusively(followToken).catch(closeUserData);
}

/** Picks up the session that the device holds, and follows a sign-in or sign-out in another tab. */
export function startSession() {
  const stops = [
    // At once, not in turn: nothing of one user's may go out under the token of the next.
    tokenStore.subscribe(({ userId }, before) => {
      if (userId === before.userId) return;
      if (before.userId || !userId) closeUserData();
      if (before.userId) runExclusively(() => forgetUser(before.userId));
      // Not awaited, so that a slow link does not delay the next sign-in.
      runExclusively(() => void eraseDeletedUsers());
    }),
    onOnlineChange(eraseDeletedUsers),
    onOtherTabChange(TOKEN_KEY, resumeSession),
  ];
  resumeSession();
  return () => stops.forEach((stop) => stop());
}

/** Takes a token that the server has answered with, and resolves once `useSession` shows its user and company. */
export async function adoptToken(token, knownProfile) {
  await setToken(token);
  try {
    const profile = knownProfile ?? (await fetchProfile());
    await runExclusively(() => (userData ? userData.setProfile(profile) : followToken(profile)));
  } catch (error) {
    if (!userData) await setToken(null);
    throw error;
  }
}

/** Shows the `user` or `company` that a write has answered with, without waiting for the next read. */
export function updateProfile(parts) {
  const { status, ...profile } = useSession.getState();
  userData?.setProfile({ ...profile, ...parts });
}

export async function signIn(credentials) {
  const { token } = await authService.signIn(credentials);
  await adoptToken(token);
}

export async function signUp(account) {
  const { token, user } = await authService.signUp(account);
  await adoptToken(token, user.companyId ? undefined : { ...NOBODY, user });
}

export async function setUpCompany(company) {
  try {
    const { token } = await authService.setUpCompany(company);
    await adoptToken(token);
  } catch (error) {
    // An earlier try may have made the company and lost its answer.
    const profile = error.status === 409 && (await fetchProfile());
    if (!profile?.company) throw error;
    userData.setProfile(profile);
  }
}

/** Signs out at once, with or without a link. Unsent work and drafts stay for this user's return. */
export async function signOut() {
  // If the server is not reached, its session lapses by itself, and the only copy of the token is gone.
  if (isOnline()) authService.signOut().catch(() => {});
  await setToken(null);
}

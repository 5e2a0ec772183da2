const KEY = 'hawser:sign-in-attempt';

export const RETURN_TO = 'web';

/** Leaves the app for the provider's page. The attempt waits with this browser tab. */
export async function visitProvider(url, attempt) {
  sessionStorage.setItem(KEY, JSON.stringify(attempt));
  window.location.assign(url);
  return null;
}

export function takeAttempt() {
  const attempt = JSON.parse(sessionStorage.getItem(KEY));
  sessionStorage.removeItem(KEY);
  return attempt;
}

import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_TO = 'app';

/** Shows a sign-in provider's page. Resolves to the query that it returns with, or to null if the user backs out. */
export async function visitProvider(url) {
  const result = await openAuthSessionAsync(url, 'hawser://sign-in/return');
  return result.type === 'success' ? /\?[^#]*/.exec(result.url)?.[0] : null;
}

/** The app stays open under the provider's page, so it has no attempt to pick up again. */
export const takeAttempt = () => null;

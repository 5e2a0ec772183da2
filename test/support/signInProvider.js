import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';
import { settings } from '#platform/settings.js';
import { signedOut } from './accounts.js';

const CLIENT = { client_id: 'hawser', client_secret: 'only-for-tests' };
const LOGIN_PAGE =
  '<!doctype html><title>Harbour ID</title><form method="post"><label>Login <input name="login"></label><button>Allow</button></form>';

// A login is an e-mail address. One that starts with "unverified" is not vouched for.
const findAccount = (_context, login) => ({
  accountId: login,
  claims: () => ({ sub: login, email: login, email_verified: !login.startsWith('unverified'), name: 'Fleet Manager' }),
});

async function interact(provider, request, response) {
  if (request.method === 'GET') return response.setHeader('Content-Type', 'text/html').end(LOGIN_PAGE);
  const accountId = new URLSearchParams(await text(request)).get('login');
  const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
  grant.addOIDCScope('openid email profile');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** A real OpenID provider, "Harbour ID", and the settings that name it. It accepts only `authMethod`. */
export async function startSignInProvider(authMethod = 'client_secret_post') {
  let provider;
  const server = http.createServer((request, response) => {
    // Made at first use, when Hawser's own address is known.
    provider ??= new Provider(issuer, {
      clientAuthMethods: [authMethod],
      clients: [
        { ...CLIENT, token_endpoint_auth_method: authMethod, redirect_uris: [`${settings.publicUrl}/auth/callback`] },
      ],
      claims: { email: ['email', 'email_verified'], profile: ['name'] },
      features: { devInteractions: { enabled: false } },
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
      findAccount,
    });
    // oidc-provider itself accepts either method, whichever is configured.
    const usedMethod = request.headers.authorization ? 'client_secret_basic' : 'client_secret_post';
    if (request.url === '/token' && usedMethod !== authMethod) return response.writeHead(401).end();
    return request.url.startsWith('/interaction/')
      ? interact(provider, request, response)
      : provider.callback()(request, response);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;

  return {
    HAWSER_SIGN_IN_PROVIDERS: 'Harbour_ID',
    HAWSER_SIGN_IN_HARBOUR_ID_ISSUER: issuer,
    HAWSER_SIGN_IN_HARBOUR_ID_CLIENT_ID: CLIENT.client_id,
    HAWSER_SIGN_IN_HARBOUR_ID_CLIENT_SECRET: CLIENT.client_secret,
  };
}

/** Goes through the provider's pages as a browser does. Gives where Hawser sent it last, and the body that signs in. */
export async function visitProvider(login, returnTo = 'web') {
  const cookies = [];
  async function follow(address, options) {
    const response = await fetch(address, { ...options, redirect: 'manual', headers: { cookie: cookies.join('; ') } });
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    return new URL(response.headers.get('location'), address);
  }

  const { url, verifier } = await signedOut().post('/auth/social/harbour_id/start', { returnTo });
  const loginPage = await follow(url);
  const resumed = await follow(loginPage, { method: 'POST', body: new URLSearchParams({ login }) });
  const returnedTo = await follow(await follow(resumed));
  return { returnedTo, body: { verifier, callbackQuery: returnedTo.search } };
}

export const signInThroughProvider = async (login) =>
  signedOut().post('/auth/social/harbour_id', (await visitProvider(login)).body);

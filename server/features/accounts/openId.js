// The OpenID Connect code flow. The device that starts a sign-in keeps its PKCE verifier, and the state and nonce are
// made from that. So the server stores nothing meanwhile, and the code in the address is of no use to anyone else.
import { invalid, notFound, unavailable } from '#platform/errors.js';
import { hashText } from '#platform/hashText.js';
import { log } from '#platform/log.js';
import { settings } from '#platform/settings.js';

export const CALLBACK_PATH = '/auth/callback';
const TIMEOUT_SECONDS = 10;

const discovered = new Map();

const callbackUrl = () => settings.publicUrl + CALLBACK_PATH;
const stateFor = (returnTo, verifier) => `${returnTo}.${hashText(`state ${verifier}`)}`;
const nonceFor = (verifier) => hashText(`nonce ${verifier}`);

export const returnToOf = (query) => (query.get('state')?.startsWith('app.') ? 'app' : 'web');

/** openid-client defaults to `client_secret_post`. A provider that does not list it gets the protocol's default. */
function createClientAuthentication({ ClientSecretBasic, ClientSecretPost }) {
  return (serverMetadata, ...requestParts) => {
    const supportsPost = serverMetadata.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    const authenticate = supportsPost ? ClientSecretPost() : ClientSecretBasic();
    return authenticate(serverMetadata, ...requestParts);
  };
}

async function connect(providerId) {
  const provider = settings.signInProviders.find(({ id }) => id === providerId);
  if (!provider) throw notFound('sign-in provider');
  const client = await import('openid-client');
  if (!discovered.has(provider)) {
    const issuer = new URL(provider.issuer);
    // The settings allow plain HTTP only for a provider on this machine.
    const execute = issuer.protocol === 'http:' ? [client.allowInsecureRequests] : [];
    const configuration = await client
      .discovery(issuer, provider.clientId, provider.clientSecret, createClientAuthentication(client), {
        execute,
        timeout: TIMEOUT_SECONDS,
      })
      .catch((err) => {
        log.warn({ err, provider: provider.id }, 'A sign-in provider cannot be reached');
        throw unavailable(`${provider.name} cannot be reached. Try again shortly.`);
      });
    discovered.set(provider, configuration);
  }
  return { provider, client, configuration: discovered.get(provider) };
}

export async function startSocialSignIn(providerId, { returnTo }) {
  const { client, configuration } = await connect(providerId);
  const verifier = client.randomPKCECodeVerifier();
  const url = client.buildAuthorizationUrl(configuration, {
    redirect_uri: callbackUrl(),
    scope: 'openid email profile',
    state: stateFor(returnTo, verifier),
    nonce: nonceFor(verifier),
    code_challenge: await client.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
  });
  return { url: url.href, verifier };
}

/** Trades the provider's code for what it says of the person: `{iss, sub, email, email_verified, name}`. */
export async function exchangeCode(providerId, { verifier, callbackQuery }) {
  const { provider, client, configuration } = await connect(providerId);
  const url = Object.assign(new URL(callbackUrl()), { search: callbackQuery });
  try {
    const tokens = await client.authorizationCodeGrant(configuration, url, {
      pkceCodeVerifier: verifier,
      expectedState: stateFor(returnToOf(url.searchParams), verifier),
      expectedNonce: nonceFor(verifier),
    });
    const claims = tokens.claims();
    if (claims.email) return claims;
    return { ...(await client.fetchUserInfo(configuration, tokens.access_token, claims.sub)), ...claims };
  } catch (err) {
    log.warn({ err, reason: err.error, provider: provider.id }, 'A sign-in through a provider failed');
    throw invalid(`${provider.name} did not confirm who you are. Try again.`);
  }
}

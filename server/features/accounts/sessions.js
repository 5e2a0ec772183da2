import { randomBytes } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { Op } from 'sequelize';
import { daysFromNow } from '#domain/days.js';
import { Session, User } from '#models/accounts.js';
import { selectRows } from '#platform/database/connection.js';
import { inTransaction } from '#platform/database/transaction.js';
import { unauthenticated } from '#platform/errors.js';
import { hashText } from '#platform/hashText.js';
import { recheckSockets } from '#platform/realtime/publish.js';
import { loadSigningSecret } from '#platform/secret.js';

// Outlasts a 30-day passage with no contact. A token that is a day old is renewed when it is used.
const SESSION_DAYS = 45;

// Only the signature check is cached. The session is read from the database on every request.
const VERIFIED_TOKEN_CACHE_SIZE = 5000;

const ACTOR_QUERY = `
  SELECT u.id AS "userId", u.name, u.staff, u."companyId", u."companyRole", u."vesselId",
         c.name AS "companyName", CAST(c.roles AS TEXT) AS roles, c.currency, c."timeZone",
         c."suspendedAt" IS NOT NULL AS suspended
  FROM sessions s JOIN users u ON u.id = s."userId" LEFT JOIN companies c ON c.id = u."companyId"
  WHERE s."keyHash" = $keyHash`;

let sign;
let verify;

export async function loadTokenKey() {
  const key = await loadSigningSecret();
  sign = createSigner({ key, algorithm: 'HS256', expiresIn: `${SESSION_DAYS}d` });
  verify = createVerifier({ key, algorithms: ['HS256'], cache: VERIFIED_TOKEN_CACHE_SIZE });
}

/** Who is calling, read afresh each time: what the token says of roles is only for the app. */
async function loadActor(sessionKey) {
  const [row] = await selectRows(ACTOR_QUERY, { keyHash: hashText(sessionKey) });
  if (!row) throw unauthenticated('Your session has ended. Sign in again.');
  return Object.assign(row, {
    sessionKey,
    staff: Boolean(row.staff),
    roles: JSON.parse(row.roles) ?? [],
    isCrew: row.companyRole === 'crew',
    suspended: Boolean(row.suspended),
  });
}

function readClaims(token) {
  try {
    return verify(token);
  } catch {
    throw unauthenticated();
  }
}

export async function authenticate(token) {
  const { sid, iat } = readClaims(token);
  return Object.assign(await loadActor(sid), { needsNewToken: iat * 1000 < daysFromNow(-1) });
}

/** A new token for a session, with the user's roles as they are now. */
async function tokenFor(sessionKey) {
  const { userId, roles, staff } = await loadActor(sessionKey);
  return sign({ sub: userId, sid: sessionKey, roles, staff });
}

export async function startSession(userId, parentKeyHash) {
  const sessionKey = randomBytes(24).toString('base64url');
  await Session.create({ keyHash: hashText(sessionKey), userId, parentKeyHash, expiresAt: daysFromNow(SESSION_DAYS) });
  return tokenFor(sessionKey);
}

export async function renewSession({ sessionKey }) {
  const where = { keyHash: hashText(sessionKey) };
  await inTransaction(() => Session.update({ expiresAt: daysFromNow(SESSION_DAYS) }, { where }));
  return tokenFor(sessionKey);
}

const NO_PUSH = { pushToken: null, pushSession: null };

/** `keyHash` is a condition that picks among the user's sessions. */
async function endSessions(userId, keyHash) {
  await User.update(NO_PUSH, { where: { id: userId, pushSession: keyHash } });
  await Session.destroy({ where: { userId, keyHash } });
  await recheckSockets([userId]);
}

export const endSession = ({ userId, sessionKey }) => endSessions(userId, hashText(sessionKey));

export const endOtherSessions = ({ userId, sessionKey }) => endSessions(userId, { [Op.ne]: hashText(sessionKey) });

export const endAllSessions = (userId) => endSessions(userId, { [Op.ne]: null });

/** A device's pushes are for whoever signed in on it last, and only while that session lasts. */
export async function setPushToken({ userId, sessionKey }, pushToken) {
  if (pushToken) await User.update(NO_PUSH, { where: { pushToken } });
  await User.update(pushToken ? { pushToken, pushSession: hashText(sessionKey) } : NO_PUSH, { where: { id: userId } });
}

export async function forgetExpiredSessions() {
  const expired = await Session.findAll({ where: { expiresAt: { [Op.lt]: new Date() } } });
  for (const { userId, keyHash } of expired) await inTransaction(() => endSessions(userId, keyHash));
}

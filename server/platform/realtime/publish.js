import { relay } from './relay.js';

/** The channels that a user's socket hears. Crew hear their vessel, never their company: they see no prices. */
export const channelsOf = (actor) =>
  [
    `user:${actor.userId}`,
    actor.companyId && (actor.isCrew ? `crew:${actor.vesselId}` : `office:${actor.companyId}`),
    actor.staff && 'staff',
  ].filter(Boolean);

/**
 * Sends a frame, after the commit, to an audience: single `userIds`, the office users of `companyIds`,
 * the crew of the vessel `crewOf`, and `staff`.
 */
export async function publish({ userIds = [], companyIds = [], crewOf, staff }, frame) {
  const channels = [
    ...userIds.map((id) => `user:${id}`),
    ...companyIds.map((id) => `office:${id}`),
    crewOf && `crew:${crewOf}`,
    staff && 'staff',
  ].filter(Boolean);
  if (channels.length > 0) await relay({ deliveries: [{ channels, frame }] });
}

/** Sends each of many users a frame of their own, as one event. */
export const publishEach = (framesByUser) =>
  relay({ deliveries: framesByUser.map(([userId, frame]) => ({ channels: [`user:${userId}`], frame })) });

/** Tells open apps that a record has changed, so that they read it again. */
export const announceChange = (audience, linkedType, linkedId) =>
  publish(audience, { type: 'changed', linkedType, linkedId });

/** After a user's sessions, company or role change: their sockets are checked again, and closed if signed out. */
export const recheckSockets = (userIds) => relay({ recheck: userIds.map((id) => `user:${id}`) });

// Who may call a route at all. Whether a record is theirs is for the feature's own queries, which answer 404.
import { forbidden } from '../errors.js';

const ROLE_NAMES = {
  owner: 'ship owners',
  supplier: 'suppliers',
  forwarder: 'forwarders',
  charterer: 'charterers',
};

const roleNames = (roles) => roles.map((role) => ROLE_NAMES[role]).join(' and ') || 'any company';

/** Each check gives the reason to refuse, if there is one. */
const policy = (description, ...checks) => ({
  description,
  enforce(actor, call) {
    for (const check of checks) {
      const refusal = check(actor, call);
      if (refusal) throw forbidden(refusal);
    }
  },
});

const needsCompany = (actor) => !actor.companyId && 'Set up your company first.';
const needsOffice = (actor) => actor.isCrew && 'Crew accounts cannot do this. Ask your office.';
const needsGoodStanding = (actor, { writes }) =>
  writes && actor.suspended && 'Your company is suspended. Open a support ticket to ask why.';
const needsRole = (roles) => (actor) =>
  roles.length > 0 && !roles.some((role) => actor.roles.includes(role)) && `This is for ${roleNames(roles)} only.`;

export const anyone = { ...policy('Anyone, with no session.'), isPublic: true };

export const signedIn = policy('Any signed-in user.');

/** Admins and members of a company with one of `roles`, or of any company when none is given. */
export const office = (...roles) =>
  policy(`Admins and members of ${roleNames(roles)}.`, needsCompany, needsRole(roles), needsOffice, needsGoodStanding);

export const officeOrCrew = (...roles) =>
  policy(`Users of ${roleNames(roles)}; crew for their own vessel.`, needsCompany, needsRole(roles), needsGoodStanding);

export const anyColleague = policy('Any user of a company, also of a suspended one.', needsCompany);

export const companyAdmin = policy(
  'Admins of a company.',
  needsCompany,
  (actor) => actor.companyRole !== 'admin' && 'Only an admin of your company can do this.',
);

export const staff = policy('The operator’s staff.', (actor) => !actor.staff && 'This is for Hawser’s staff only.');

import { identityProofSchema } from '#domain/schemas/profile.js';
import { proveIdentity } from '#features/accounts/commands/proveIdentity.js';
import { anyColleague, anyone, signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { deleteAccount } from './commands/deleteAccount.js';
import { leaveCompany } from './commands/leaveCompany.js';
import { isUserDeleted, readDeparture } from './queries.js';

const withProof = {
  description:
    'An account with no password must have signed in within the last few minutes. A company closes with its last user.',
  body: identityProofSchema,
  prepare: proveIdentity,
};

export default [
  route('GET /me/departure', {
    summary: 'Tell what your going would mean for your company',
    answer: '`{isLastUser, isLastAdmin}`: it would close, or it needs another admin first.',
    policy: signedIn,
    handle: ({ actor }) => readDeparture(actor),
  }),
  route('POST /company/leave', {
    ...withProof,
    summary: 'Leave your company, and end your sessions',
    policy: anyColleague,
    handle: async ({ actor }) => void (await leaveCompany(actor)),
  }),
  route('DELETE /me', {
    ...withProof,
    summary: 'Delete your account and its personal data; trade records stay, by "Former user"',
    policy: signedIn,
    handle: ({ actor }) => deleteAccount(actor),
  }),
  route('GET /users/:id/deletion', {
    summary: 'Tell whether an account has been deleted',
    description: 'For a device that keeps the drafts and unsent work of a user who is signed out.',
    answer: '`{isDeleted}`, which is false for an unknown id.',
    policy: anyone,
    handle: async ({ params }) => ({ isDeleted: await isUserDeleted(params.id) }),
  }),
];

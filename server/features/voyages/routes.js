import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { deleteVessel } from './commands/deleteVessel.js';

export default [
  route('DELETE /vessels/:id', {
    summary: 'Delete a vessel that has no open order or charter',
    policy: office('owner'),
    handle: ({ actor, params }) => deleteVessel(actor, params.id),
  }),
];

import { vesselChangesSchema, vesselListQuery, vesselSchema } from '#domain/schemas/vessels.js';
import { office, officeOrCrew } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { addVessel } from './commands/addVessel.js';
import { changeVessel } from './commands/changeVessel.js';
import { presentVessel } from './presenter.js';
import { listVessels, readVessel } from './queries.js';

export default [
  route('GET /vessels', {
    summary: 'List your fleet by name',
    answer: 'A list of vessels.',
    policy: officeOrCrew('owner'),
    query: vesselListQuery,
    handle: ({ actor, query }) => listVessels(actor, query),
  }),
  route('POST /vessels', {
    summary: 'Add a vessel',
    answer: 'The vessel.',
    policy: office('owner'),
    body: vesselSchema,
    status: 201,
    handle: async ({ actor, body }) => presentVessel(await addVessel(actor, body), actor),
  }),
  route('GET /vessels/:id', {
    summary: 'Read a vessel',
    answer: '`{id, name, imo, type, flag, flagName, dwt, status, actions}`',
    policy: officeOrCrew('owner'),
    handle: ({ actor, params }) => readVessel(actor, params.id),
  }),
  route('PATCH /vessels/:id', {
    summary: 'Change a vessel',
    answer: 'The vessel.',
    policy: office('owner'),
    body: vesselChangesSchema,
    handle: async ({ actor, params, body }) => presentVessel(await changeVessel(actor, params.id, body), actor),
  }),
];

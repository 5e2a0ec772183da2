import { portCallChangesSchema } from '#domain/schemas/portCalls.js';
import { vesselListQuery } from '#domain/schemas/vessels.js';
import { presentPortCall } from '#features/fleet/presenter.js';
import { office, officeOrCrew } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { changePortCall } from './commands/changePortCall.js';
import { deleteVessel } from './commands/deleteVessel.js';
import { removePortCall } from './commands/removePortCall.js';
import { listVessels, readVessel } from './queries.js';
import { readSpend } from './spend.js';

export default [
  route('GET /vessels', {
    summary: 'List your fleet by name',
    answer:
      'A list of vessels, each with `nextCall`, `openOrderCount` and `atRiskCount`, and the fleet’s `counts` by status.',
    policy: officeOrCrew('owner'),
    query: vesselListQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listVessels(actor, query),
  }),
  route('GET /vessels/:id', {
    summary: 'Read a vessel',
    answer:
      '`{id, name, imo, type, flag, flagName, dwt, status, actions, nextCall}` with its open `requests` and `orders`.',
    policy: officeOrCrew('owner'),
    isOffloadable: true,
    handle: ({ actor, params }) => readVessel(actor, params.id),
  }),
  route('DELETE /vessels/:id', {
    summary: 'Delete a vessel that has no open order or charter, and end its requests, listing and crew places',
    policy: office('owner'),
    handle: ({ actor, params }) => deleteVessel(actor, params.id),
  }),
  route('GET /vessels/:id/spend', {
    summary: 'Read what was ordered for a vessel in the last twelve months',
    answer: '`{currency, total, months, sections, rates, unconverted}`; `unconverted` has the currencies with no rate.',
    policy: office('owner'),
    handle: ({ actor, params }) => readSpend(actor, params.id),
  }),
  route('PATCH /port-calls/:id', {
    summary: 'Move or change a port call; its drafts follow, and its suppliers are told',
    answer: 'The port call, with `ordersAtRisk: [{id, reference}]`.',
    policy: office('owner'),
    body: portCallChangesSchema,
    async handle({ actor, params, body }) {
      const { call, ordersAtRisk } = await changePortCall(actor, params.id, body);
      return { ...presentPortCall(call), ordersAtRisk: ordersAtRisk.map(({ id, reference }) => ({ id, reference })) };
    },
  }),
  route('DELETE /port-calls/:id', {
    summary: 'Remove a port call that has no live order',
    policy: office('owner'),
    handle: ({ actor, params }) => removePortCall(actor, params.id),
  }),
];

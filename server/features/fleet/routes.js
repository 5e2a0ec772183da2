import fs from 'node:fs/promises';
import { LIMITS } from '#domain/limits.js';
import { portCallListQuery, portCallSchema } from '#domain/schemas/portCalls.js';
import { tableChoiceSchema } from '#domain/schemas/tableChoice.js';
import { vesselBatchSchema, vesselChangesSchema, vesselSchema } from '#domain/schemas/vessels.js';
import { office, officeOrCrew } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { addVessel, addVessels } from './commands/addVessels.js';
import { changeVessel } from './commands/changeVessel.js';
import { addPortCall } from './commands/portCalls.js';
import { importFleetList } from './import/importFleetList.js';
import { presentPortCall, presentVessel } from './presenter.js';
import { listPortCalls } from './queries.js';

export default [
  route('POST /vessels', {
    summary: 'Add a vessel',
    answer: 'The vessel.',
    policy: office('owner'),
    body: vesselSchema,
    status: 201,
    handle: async ({ actor, body }) => presentVessel(await addVessel(actor, body), actor),
  }),
  route('POST /vessels/import', {
    summary: 'Read a fleet list from .xlsx, .csv or pasted rows, and save nothing',
    answer: '`{rows: [{row, name, imo, type, flag, dwt, inFleet, problems}], skipped, layout}`',
    policy: office('owner'),
    upload: { maxBytes: LIMITS.spreadsheetBytes },
    body: tableChoiceSchema,
    savesNothing: true,
    handle: async ({ actor, file, body }) => importFleetList(actor, await fs.readFile(file.path), body),
  }),
  route('POST /vessels/batch', {
    summary: 'Add many vessels, all or none',
    answer: '`{items}`, the vessels in the order given.',
    policy: office('owner'),
    body: vesselBatchSchema,
    status: 201,
    handle: async ({ actor, body }) => ({
      items: (await addVessels(actor, body.vessels)).map((vessel) => presentVessel(vessel, actor)),
    }),
  }),
  route('PATCH /vessels/:id', {
    summary: 'Change a vessel',
    answer: 'The vessel.',
    policy: office('owner'),
    body: vesselChangesSchema,
    handle: async ({ actor, params, body }) => presentVessel(await changeVessel(actor, params.id, body), actor),
  }),
  route('GET /vessels/:id/port-calls', {
    summary: 'List a vessel’s coming port calls, soonest first, or with `when=past` its earlier ones',
    answer: 'A list of `{id, vesselId, port, portName, eta, etd, berth, agent, agentPhone}`.',
    policy: officeOrCrew('owner'),
    query: portCallListQuery,
    handle: ({ actor, params, query }) => listPortCalls(actor, params.id, query),
  }),
  route('POST /vessels/:id/port-calls', {
    summary: 'Add a port call, with ETA and ETD in the port’s local time',
    answer: 'The port call.',
    policy: office('owner'),
    body: portCallSchema,
    status: 201,
    handle: async ({ actor, params, body }) => presentPortCall(await addPortCall(actor, params.id, body)),
  }),
];

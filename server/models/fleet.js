import { day, id, instant, integer, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';

export const Vessel = defineModel('vessels', {
  id: id(),
  companyId: uuid(),
  name: text(),
  imo: text(),
  type: text(),
  flag: text(),
  dwt: integer(),
  status: text('active'),
  statusBeforeCharter: nullable(text()),
  // A deleted vessel leaves the fleet, but its old orders still show its name.
  deletedAt: nullable(instant()),
});

export const PortCall = defineModel('port_calls', {
  id: id(),
  vesselId: uuid(),
  port: text(),
  eta: day(),
  etd: day(),
  berth: nullable(text()),
  agent: nullable(text()),
  agentPhone: nullable(text()),
});

whenDatabaseOpens(() => PortCall.belongsTo(Vessel, { as: 'vessel' }));

import { countryName } from '#domain/countries.js';
import { portName } from '#domain/ports.js';

/** The `include` that loads what `presentVesselParticulars` needs, and no more. */
export const VESSEL_PARTICULARS = { association: 'vessel', attributes: ['name', 'imo', 'type', 'flag', 'dwt'] };

/** A vessel as anyone who trades with its owner sees it. */
export const presentVesselParticulars = ({ id, name, imo, type, flag, dwt }) => ({
  id,
  name,
  imo,
  type,
  flag,
  flagName: countryName(flag),
  dwt,
});

export const presentVessel = (vessel, actor) => ({
  ...presentVesselParticulars(vessel),
  companyId: vessel.companyId,
  status: vessel.status,
  actions: actor.isCrew ? [] : ['edit', 'delete'],
});

/** The fields of a port call that a supplier without an order may see: no berth and no agent. */
export const presentCallSchedule = ({ port, eta, etd }) => ({ port, portName: portName(port), eta, etd });

/** The `include` that loads what `presentPortCall` needs, and no more. */
export const PORT_CALL_DETAILS = {
  association: 'portCall',
  attributes: ['vesselId', 'port', 'eta', 'etd', 'berth', 'agent', 'agentPhone'],
};

export const presentPortCall = ({ id, vesselId, port, eta, etd, berth, agent, agentPhone }) => ({
  id,
  vesselId,
  ...presentCallSchedule({ port, eta, etd }),
  berth,
  agent,
  agentPhone,
});

import { t } from 'i18next';

const record = (id) => ({ type: 'port_call', id });

export const portCallsService = {
  list: (vesselId, when) => ({
    path: `/vessels/${vesselId}/port-calls`,
    params: { when },
    type: 'port_call',
    matches: (call) => call.vesselId === vesselId && when !== 'past',
  }),
  add: (vessel, { portName, ...call }, id) => ({
    method: 'POST',
    path: `/vessels/${vessel.id}/port-calls`,
    body: { ...call, id },
    record: record(id),
    creates: true,
    preview: { ...call, portName, vesselId: vessel.id },
    label: t('fleet:outbox.addCall', { name: vessel.name }),
    edit: { screen: 'PortCall', params: { id: vessel.id } },
  }),
  change: (vessel, { portName, ...call }, id) => ({
    method: 'PATCH',
    path: `/port-calls/${id}`,
    body: call,
    record: record(id),
    preview: { ...call, portName },
    label: t('fleet:outbox.editCall', { name: vessel.name }),
    edit: { screen: 'PortCall', params: { id: vessel.id, callId: id } },
  }),
  remove: (vessel, id) => ({
    method: 'DELETE',
    path: `/port-calls/${id}`,
    record: record(id),
    label: t('fleet:outbox.removeCall', { name: vessel.name }),
  }),
};

import { t } from 'i18next';
import { foldText } from '#domain/foldText.js';

const record = (id) => ({ type: 'vessel', id });

export const vesselsService = {
  list: (params) => ({
    path: '/vessels',
    params,
    type: 'vessel',
    matches: ({ name, imo, status }) =>
      status === (params?.status || status) && foldText(`${name} ${imo}`).includes(foldText(params?.q ?? '')),
  }),
  get: (id) => ({ path: `/vessels/${id}`, ...record(id), isSummary: true }),
  spend: (id) => ({ path: `/vessels/${id}/spend`, isSummary: true }),
  add: (vessel, id) => ({
    method: 'POST',
    path: '/vessels',
    body: { ...vessel, id },
    record: record(id),
    creates: true,
    preview: vessel,
    label: t('fleet:outbox.add', { name: vessel.name }),
    edit: { screen: 'AddVessel' },
  }),
  addMany: (vessels) => ({
    method: 'POST',
    path: '/vessels/batch',
    body: { vessels },
    label: t('fleet:import.add', { count: vessels.length }),
  }),
  change: (vessel, id) => ({
    method: 'PATCH',
    path: `/vessels/${id}`,
    body: vessel,
    record: record(id),
    preview: vessel,
    label: t('fleet:outbox.edit', { name: vessel.name }),
    edit: { screen: 'EditVessel', params: { id } },
  }),
  remove: ({ id, name }) => ({
    method: 'DELETE',
    path: `/vessels/${id}`,
    record: record(id),
    label: t('fleet:outbox.remove', { name }),
  }),
};

import { t } from 'i18next';

const record = (id) => ({ type: 'vessel', id });

export const vesselsService = {
  list: (params) => ({ path: '/vessels', params, type: 'vessel' }),
  get: (id) => ({ path: `/vessels/${id}`, ...record(id) }),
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

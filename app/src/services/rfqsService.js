import { t } from 'i18next';
import { quantity } from '#domain/schemas/fields.js';

const SAVED_FIELDS = [
  'vesselId',
  'portCallId',
  'port',
  'requiredBy',
  'quoteBy',
  'title',
  'buyerReference',
  'invitedSupplierIds',
];

const record = (id) => ({ type: 'rfq', id });

const editedAt = (id) => ({ screen: 'Request', params: { id } });

const lineBody = ({ id, itemCode, description, qty, unit, remark }) => ({
  id,
  description,
  unit,
  qty: quantity.safeParse(qty).data,
  ...(itemCode && { itemCode }),
  ...(remark && { remark }),
});

/** The editor's `fields` also hold what only the screens need, such as the vessel's name. */
const saving = ({ id }, { lines, ...fields }, more) => ({
  record: record(id),
  edit: editedAt(id),
  body: {
    ...Object.fromEntries(Object.entries(fields).filter(([name]) => SAVED_FIELDS.includes(name))),
    ...(lines && { lines: lines.map(lineBody) }),
    ...more,
  },
  preview: { ...fields, ...(lines && { lines, lineCount: lines.length }) },
});

const label = (action, { reference, vessel }) =>
  t(`requests:outbox.${action}`, {
    name: reference ?? (vessel ? t('requests:outbox.forVessel', { name: vessel.name }) : t('requests:outbox.unnamed')),
  });

const step = (request, action, path, body, preview) => ({
  method: 'POST',
  path: `/rfqs/${request.id}/${path}`,
  record: record(request.id),
  label: label(action, request),
  body,
  preview,
});

export const rfqsService = {
  list: (params) => ({
    path: '/rfqs',
    params,
    type: 'rfq',
    matches: (request) =>
      !params.q && ['status', 'vesselId'].every((name) => !params[name] || params[name] === request[name]),
  }),
  get: (id) => ({ path: `/rfqs/${id}`, ...record(id) }),
  pdf: ({ id, reference }) => ({ path: `/rfqs/${id}/pdf`, name: `${reference}.pdf` }),
  suppliers: (params) => ({ path: '/suppliers', params }),
  invitation: (code) => ({ path: `/request-links/${encodeURIComponent(code)}` }),

  create: (request, fields) => ({
    method: 'POST',
    path: '/rfqs',
    creates: true,
    label: label('draft', request),
    ...saving(request, fields, { id: request.id }),
  }),
  change: (request, fields, version) => ({
    method: 'PATCH',
    path: `/rfqs/${request.id}`,
    merges: true,
    label: label('change', request),
    ...saving(request, fields, { version }),
  }),
  remove: (request) => ({
    method: 'DELETE',
    path: `/rfqs/${request.id}`,
    record: record(request.id),
    label: label('delete', request),
  }),

  send: (request, version) => ({
    ...step(request, 'send', 'send', { version }, { status: 'sent', actions: [] }),
    edit: editedAt(request.id),
  }),
  handOver: (request, version) =>
    step(request, 'handOver', 'hand-over', { version }, { handedOverAt: new Date().toISOString(), actions: ['edit'] }),
  cancel: (request) => step(request, 'cancel', 'cancel', {}, { status: 'cancelled', actions: [] }),
  close: (request) => step(request, 'close', 'close', {}, { status: 'closed', actions: [] }),
  invite: (request, supplierIds) => step(request, 'invite', 'invitations', { supplierIds }),
  renewLink: (request) => step(request, 'renewLink', 'link'),
  join: (code) => ({
    method: 'POST',
    path: `${rfqsService.invitation(code).path}/join`,
    label: t('requests:outbox.join'),
  }),
};

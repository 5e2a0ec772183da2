import { t } from 'i18next';

const step = (name, { id, headline, version }, preview) => ({
  method: 'POST',
  path: `/banners/${id}/${name}`,
  body: { version },
  record: { type: 'banner', id },
  preview: { actions: [], ...preview },
  label: t(`banners:outbox.${name}`, { headline }),
});

const content = ({ file, ...fields }, id) => ({
  body: { ...fields, id },
  file: file ?? undefined,
  record: { type: 'banner', id },
  label: t('banners:outbox.save', { headline: fields.headline }),
});

export const bannersService = {
  terms: () => ({ path: '/banners/terms' }),
  list: () => ({ path: '/banners', type: 'banner' }),
  get: (id) => ({ path: `/banners/${id}`, type: 'banner', id }),
  create: (values, id, preview) => ({
    ...content(values, id),
    method: 'POST',
    path: '/banners',
    creates: true,
    preview: { ...preview, status: 'pending_payment', views: 0, taps: 0, daily: [], timeline: [] },
  }),
  change: (values, id, preview) => ({
    ...content(values, id),
    method: 'PUT',
    path: `/banners/${id}`,
    preview: { ...preview, actions: [] },
  }),
  pay: (banner) => step('pay', banner),
  end: (banner) => step('end', banner, { status: 'ended', isScheduled: false }),
  checkPayment: ({ id }) => ({ method: 'POST', path: `/banners/${id}/check-payment` }),
};

export const staffBannersService = {
  list: (params) => ({ path: '/staff/banners', params }),
  get: (id) => ({ path: `/staff/banners/${id}` }),
  decide: ({ id, version, action }, reason) => ({
    method: 'POST',
    path: `/staff/banners/${id}/${action.replace('_', '-')}`,
    body: { version, reason },
  }),
};

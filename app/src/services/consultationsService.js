import { t } from 'i18next';

const type = 'consultation';
const staffStep =
  (step) =>
  ({ id }, body) => ({ method: 'POST', path: `/staff/consultations/${id}/${step}`, body });

export const consultationsService = {
  slots: () => ({ path: '/consultations/slots' }),
  list: () => ({ path: '/consultations', type }),
  get: (id) => ({ path: `/consultations/${id}`, type, id }),
  getCalendarFile: ({ id }) => ({ path: `/consultations/${id}/calendar`, name: t('consultations:calendarFileName') }),
  book: (booking, id) => ({
    method: 'POST',
    path: '/consultations',
    body: { ...booking, id },
    record: { type, id },
    creates: true,
    preview: { ...booking, status: 'requested' },
    label: t('consultations:outbox.book'),
    edit: { screen: 'NewConsultation' },
  }),
  cancel: ({ id }) => ({
    method: 'POST',
    path: `/consultations/${id}/cancel`,
    record: { type, id },
    preview: { status: 'cancelled', actions: [] },
    label: t('consultations:outbox.cancel'),
  }),

  listForStaff: (status) => ({ path: '/staff/consultations', params: { status } }),
  getForStaff: (id) => ({ path: `/staff/consultations/${id}` }),
  confirm: staffStep('confirm'),
  finish: staffStep('done'),
  cancelAsStaff: (booking, reason) => staffStep('cancel')(booking, { reason }),
};

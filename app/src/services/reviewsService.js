import { t } from 'i18next';

const pathOf = ({ type, id }) => `/${type}s/${id}/reviews`;

/** A `subject` is `{type, id}` of an order, a shipment or a fixture. */
export const reviewsService = {
  companyPage: (id) => ({ path: `/companies/${id}` }),
  ofCompany: (id) => ({ path: `/companies/${id}/reviews`, params: { pageSize: 20 } }),
  ofRecord: (subject) => ({
    path: pathOf(subject),
    type: 'review',
    matches: ({ subjectId }) => subjectId === subject.id,
  }),
  add: ({ subject, from, to }, review, id) => ({
    method: 'POST',
    path: pathOf(subject),
    body: { ...review, id },
    record: { type: 'review', id },
    creates: true,
    preview: { ...review, subjectId: subject.id, fromCompanyId: from.id },
    label: t('companies:review.outbox', { name: to.name }),
    edit: { screen: 'Review', params: subject },
  }),
};

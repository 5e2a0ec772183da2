import { t } from 'i18next';

const colleague = (id) => ({ path: `/company/users/${id}`, record: { type: 'colleague', id } });
const invitation = (id) => ({ type: 'invitation', id });

export const colleaguesService = {
  list: () => ({ path: '/company/users', type: 'colleague' }),
  change: ({ id, name }, membership, vesselName) => ({
    ...colleague(id),
    method: 'PATCH',
    body: membership,
    preview: { ...membership, vesselName },
    label: t('profile:outbox.changeColleague', { name }),
  }),
  remove: ({ id, name }) => ({
    ...colleague(id),
    method: 'DELETE',
    label: t('profile:outbox.removeColleague', { name }),
  }),
  invitations: () => ({ path: '/company/invitations', type: 'invitation' }),
  invite: (values, id, vesselName) => ({
    method: 'POST',
    path: '/company/invitations',
    body: { ...values, id },
    record: invitation(id),
    creates: true,
    preview: { ...values, vesselName },
    label: t('profile:outbox.invite'),
  }),
  withdraw: ({ id }) => ({
    method: 'DELETE',
    path: `/company/invitations/${id}`,
    record: invitation(id),
    label: t('profile:outbox.withdraw'),
  }),
};

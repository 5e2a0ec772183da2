import { t } from 'i18next';

export const referralService = {
  get: () => ({ path: '/referral', isSteady: true }),
  invitees: () => ({ path: '/referral/invitees', type: 'referral' }),
  invite: ({ email }, id) => ({
    method: 'POST',
    path: '/referral/invitees',
    body: { id, email },
    record: { type: 'referral', id },
    creates: true,
    preview: { inviteeEmail: email, status: 'invited', at: new Date().toISOString() },
    label: t('referral:outbox', { email }),
  }),
};

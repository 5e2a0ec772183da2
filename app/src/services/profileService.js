import { t } from 'i18next';
import { client } from './client';

const post = (path, body) => client.request({ method: 'POST', path, body });

const change = (id, changes, label) => ({
  method: 'PATCH',
  path: '/me',
  body: changes,
  record: { type: 'user', id },
  preview: changes,
  label: t(`profile:outbox.${label}`),
});

export const profileService = {
  departure: () => ({ path: '/me/departure' }),
  changeDetails: (id, details) => ({ ...change(id, details, 'details'), edit: { screen: 'OwnDetails' } }),
  muteKinds: (id, mutedKinds) => ({ ...change(id, { mutedKinds }, 'notifications'), merges: true }),
  setPushToken: (id, pushToken) => ({ ...change(id, { pushToken }, 'notifications'), merges: true }),

  // These carry a password or a code, so none of them is ever kept in the queue.
  changePassword: (passwords) => post('/me/password', passwords),
  changeEmail: (values) => post('/me/email', values),
  askForEmailCode: () => ({ method: 'POST', path: '/me/email/code', body: {}, savesNothing: true }),
  confirmEmail: (values) => post('/me/email/confirm', values),
  leaveCompany: (proof) => post('/company/leave', proof),
  deleteAccount: (proof) => client.request({ method: 'DELETE', path: '/me', body: proof }),
};

import { notify } from '#features/notifications/notify.js';

export const tellInviter = ({ id, inviterId }, title, body) =>
  notify({ userIds: [inviterId] }, { kind: 'account', title, body, linkedType: 'referral', linkedId: id });

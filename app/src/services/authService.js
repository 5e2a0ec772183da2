import { client } from './client';

const post = (path, body) => client.request({ method: 'POST', path, body });
const invitationPath = (code) => `/invitations/${encodeURIComponent(code)}`;

// These calls carry a password or answer with a token, so none of them is ever kept in the queue.
export const authService = {
  signIn: (credentials) => post('/auth/login', credentials),
  signUp: (account) => post('/auth/signup', account),
  signOut: () => post('/auth/logout', {}),
  setUpCompany: (company) => post('/company', company),
  askForReset: (email) => post('/auth/forgot-password', { email }),
  resetPassword: (reset) => post('/auth/reset-password', reset),
  startSocialSignIn: (providerId, returnTo) => post(`/auth/social/${providerId}/start`, { returnTo }),
  signInSocially: ({ providerId, ...proof }) => post(`/auth/social/${providerId}`, proof),
  spendConsoleCode: (code) => post('/auth/console', { code }),
  acceptInvitation: (code) => post(`${invitationPath(code)}/accept`, {}),
  fetchDeletion: (userId) => client.request({ path: `/users/${userId}/deletion` }),
  invitation: (code) => ({ path: invitationPath(code), isSteady: true }),
  options: () => ({ path: '/auth/options', isSteady: true }),
  profile: () => ({ path: '/me' }),
};

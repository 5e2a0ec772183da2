import { client } from './client';

const post = (path, body) => client.request({ method: 'POST', path, body });

// These calls carry a password or answer with a token, so none of them is ever kept in the queue.
export const authService = {
  signIn: (credentials) => post('/auth/login', credentials),
  signUp: (account) => post('/auth/signup', account),
  signOut: () => post('/auth/logout', {}),
  setUpCompany: (company) => post('/company', company),
  profile: () => ({ path: '/me' }),
};

import { apiClient } from '../apiClient.js';

export const PASSWORD = 'hawser-demo';

/** What the demo's parts share. Each part adds its own records to it for the parts after it. */
export function createWorld(url) {
  const logins = [];

  async function signUp(login, name) {
    const email = `${login}@example.com`;
    const { token, user } = await apiClient(url).post('/auth/signup', { name, email, password: PASSWORD });
    logins.push({ role: name, email });
    return { ...apiClient(url, token), user };
  }

  async function foundCompany(login, name, { roles, countryCode, companyName, referralCode, ...details }) {
    const account = await signUp(login, name);
    await account.post('/company', { name: companyName, roles, countryCode, referralCode });
    return { ...account, company: (await account.patch('/company', details)).company };
  }

  return { logins, signUp, foundCompany };
}

import { PASSWORD } from '#test/accounts.js';
import { fill } from './actions.js';

export async function fillSignUpForm(page, name, email) {
  await fill(page, 'Your name', name);
  await fill(page, 'Work e-mail', email);
  await fill(page, 'Password', PASSWORD);
}

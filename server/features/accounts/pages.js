import { Router } from 'express';
import { settings } from '#platform/settings.js';
import { CALLBACK_PATH, returnToOf } from './openId.js';

// Providers return only to a web address, so this passes their answer on to the app that asked.
export default Router().get(CALLBACK_PATH, (request, response) => {
  const query = new URLSearchParams(request.query);
  const app = returnToOf(query) === 'app' ? 'hawser://' : `${settings.publicUrl}/`;
  response.set('Cache-Control', 'no-store').redirect(303, `${app}sign-in/return?${query}`);
});

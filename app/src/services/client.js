import { serverUrl } from '../config';
import { transport } from '../device/transport';
import { checkConnection } from '../realtime/online';
import { currentToken, setToken } from '../session/token';
import { createClient } from './createClient';

export const client = createClient({
  baseUrl: `${serverUrl}/api`,
  transport,
  session: { token: currentToken, renew: setToken, end: () => setToken(null) },
  onSilence: checkConnection,
});

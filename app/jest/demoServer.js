import { fork } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Implements `device/httpRequest` with node:http, and sends the request to `serverUrl`. */
async function sendHttpRequest(serverUrl, { method, url, headers, content, responseType }) {
  const { pathname, search } = new URL(url);
  const request = http.request(serverUrl + pathname + search, { method, headers, agent: false }).end(content);
  const [response] = await once(request, 'response');
  const body = await buffer(response);
  return {
    status: response.statusCode,
    content: responseType === 'arraybuffer' ? body : body.toString(),
    header: (name) => response.headers[name] ?? null,
  };
}

/** Starts the real server with the demo's data. `accounts` is `{[role]: {token, paths: {[screenName]: path}}}`. */
export async function startDemoServer() {
  const serverProcess = fork(require.resolve('../../test/support/serveDemoScreens.js'), {
    execArgv: ['--disable-warning=ExperimentalWarning'],
  });
  const exit = once(serverProcess, 'exit');
  const [message] = await Promise.race([once(serverProcess, 'message'), exit]);
  if (!message?.url) throw new Error(`The demo server exited with code ${message} before it was ready`);

  return {
    accounts: message.accounts,
    sendHttpRequest: (request) => sendHttpRequest(message.url, request),
    async stop() {
      serverProcess.disconnect();
      await exit;
    },
  };
}

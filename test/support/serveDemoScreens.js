// Runs as a child process of the app's Jest tests, which cannot load the server's ES modules.
import { fillDemo } from '../../dev/demo/fillDemo.js';
import { listDemoScreens } from '../../dev/demo/screens.js';
import { startTestServer } from './startTestServer.js';

const server = await startTestServer();
process.once('disconnect', () => server.stop());
process.send({ url: server.url, accounts: await listDemoScreens(await fillDemo(server.url)) });

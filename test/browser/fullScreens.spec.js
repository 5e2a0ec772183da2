import { fillDemo } from '../../dev/demo/fillDemo.js';
import { listDemoScreens } from '../../dev/demo/screens.js';
import { checkScreens } from './support/checkScreens.js';
import { test } from './support/index.js';

const ROLES = ['owner', 'crew', 'chandler', 'forwarder', 'charterer', 'staff', 'newUser', 'visitor'];

// Overriding a worker option starts another worker, so the demo has its own server.
test.use({ serverSettings: {}, serviceWorkers: 'block' });

let screensByRole;

test.beforeAll(async ({ server }) => {
  screensByRole = await listDemoScreens(await fillDemo(server.url));
});

for (const role of ROLES) {
  test(`every ${role} screen with demo data is accessible and fits the window`, async ({ openAs }) => {
    test.slow();
    const { token, paths } = screensByRole[role];
    await checkScreens(await openAs({ token }), paths, role);
  });
}

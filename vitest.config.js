import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Node resolves the alias for the root package alone, not for the app's workspace.
  resolve: { alias: { '#domain': fileURLToPath(new URL('./domain', import.meta.url)) } },
  test: {
    include: ['{app/src,catalogue,dev,domain,server,test}/**/*.test.js'],
    exclude: ['**/*.native.test.js', '**/node_modules/**'],
    // Node runs the server's files as they are, several times sooner than Vite would hand them over.
    server: { deps: { external: [/^(?!.*\/app\/src\/).*\/(catalogue|domain|server)\/(?!.*\.test\.js).*\.js$/] } },
    setupFiles: ['test/support/setup.js'],
    testTimeout: 40_000,
    hookTimeout: 40_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
  },
});

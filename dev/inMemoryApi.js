// The in-memory stand-in for the API is the real server on in-memory SQLite, so its routes and errors cannot differ.
// Point the app at it with EXPO_PUBLIC_SERVER_URL.
import { loadSettings } from '#platform/settings.js';
import { serve } from '../server/cli/serve.js';
import { createTemporaryDirectory } from './createTemporaryDirectory.js';

loadSettings({
  ...process.env,
  DATABASE_URL: 'sqlite::memory:',
  HAWSER_DATA_DIR: createTemporaryDirectory(),
  HAWSER_S3_BUCKET: '',
});
await serve();

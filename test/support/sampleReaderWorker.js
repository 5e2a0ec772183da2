// A reader thread with routes that misbehave on request.
import { selectRows } from '#platform/database/connection.js';
import { serveReads } from '#platform/http/serveReads.js';

const countSamples = async () => (await selectRows('SELECT COUNT(*) AS count FROM samples'))[0].count;

/** Sets `flag[0]` to 1 after the first count, and waits for the test to change it before the second. */
async function countTwice({ flag }) {
  const firstCount = await countSamples();
  Atomics.store(flag, 0, 1);
  Atomics.wait(flag, 0, 1);
  return [firstCount, await countSamples()];
}

await serveReads(() => [
  { signature: 'echo', handle: ({ value }) => value },
  { signature: 'countTwice', handle: countTwice },
  { signature: 'write', handle: () => selectRows('INSERT INTO samples VALUES (1)') },
  { signature: 'exit', handle: () => process.exit(1) },
]);

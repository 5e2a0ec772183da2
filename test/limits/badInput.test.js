// Takes each route's valid request from the access table, and replaces fields of its schema with generated bad values.
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { signedOut } from '#test/accounts.js';
import { pauseJobWorker } from '#test/jobs.js';
import { startMailbox } from '#test/mailbox.js';
import { startSignInProvider } from '#test/signInProvider.js';
import { useSingleProcessServer } from '#test/useServer.js';
import { createCast } from '../access/cast.js';
import { accessRows } from '../access/routeCalls.js';
import { createBadValueArbitrary } from './badValues.js';
import { sendMutatedRequest } from './mutatedRequest.js';
import { buildRequestSchema, listFields } from './schemaFields.js';
import { installWriteLog, takeWrittenTables } from './writeLog.js';

const RUNS_PER_FIELD = Number(process.env.HAWSER_TEST_RUNS_PER_FIELD ?? 2);
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
// A refused request still counts as an attempt, and a refused upload queues the removal of its file.
const BOOKKEEPING_TABLES = ['rate_limits', 'account_codes', 'jobs'];
const CONSUMED_STATUSES = [401, 403, 404, 409];

const mailbox = await startMailbox();
afterAll(mailbox.stop);
useSingleProcessServer({ SMTP_URL: mailbox.url, ...(await startSignInProvider()) });

let sharedCast;
let openApi;
beforeAll(async () => {
  // Every write is then that of a request.
  pauseJobWorker();
  await installWriteLog(BOOKKEEPING_TABLES);
  sharedCast = await createCast();
  openApi = await signedOut().get('/openapi.json');
});

function generateMutations(signature, { as, params = {}, query = {}, body, fields }) {
  const [method, path] = signature.split(' ');
  const operation = openApi.paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  const validRequest = { params, query, body: body ?? fields ?? {} };
  const knownIds = JSON.stringify([validRequest, as.user, as.company, sharedCast.vessel]).match(UUID);
  const arbitraries = listFields(buildRequestSchema(operation), validRequest)
    .filter((field) => !['params', 'query'].includes(field.path.join('.')))
    .map((field) => createBadValueArbitrary(field, knownIds).map((json) => ({ field, json })));
  // Each field has its turn, alone or with one other.
  return arbitraries.flatMap((arbitrary, index) =>
    fc
      .sample(fc.tuple(fc.array(fc.oneof(...arbitraries), { maxLength: 1 }), arbitrary), {
        numRuns: RUNS_PER_FIELD,
        seed: signature.length * 1000 + index,
        unbiased: true,
      })
      .map((mutations) => mutations.flat()),
  );
}

const describeMutations = (mutations) =>
  mutations.map(({ field, json }) => `${field.path.join('.')} = ${json.slice(0, 60)}`).join(', ');

it.each(accessRows)(
  '%s never fails on bad input, and writes nothing when it refuses',
  async (signature, { arrange, changesCast }) => {
    const arrangeRequest = async () => arrange(changesCast ? await createCast() : sharedCast);
    let request = await arrangeRequest();
    let hasWritten = false;

    async function sendMutations(mutations) {
      await takeWrittenTables();
      const response = await sendMutatedRequest(signature, request, mutations);
      // An accepted write may have consumed the arranged record.
      if (hasWritten && CONSUMED_STATUSES.includes(response.status)) {
        request = await arrangeRequest();
        hasWritten = false;
        return sendMutations(mutations);
      }
      const writtenTables = await takeWrittenTables();
      hasWritten ||= writtenTables.length > 0;
      return { ...response, writtenTables };
    }

    const faults = [];
    for (const mutations of generateMutations(signature, request)) {
      const { status, text, writtenTables } = await sendMutations(mutations);
      const isCleanRefusal = status < 500 && writtenTables.length === 0 && text.startsWith('{"error":');
      if (status >= 400 && !isCleanRefusal)
        faults.push(`${describeMutations(mutations)}: ${status} [${writtenTables}]`);
    }
    expect(faults).toEqual([]);
  },
  RUNS_PER_FIELD * 20_000,
);

// Without a maximum, a 2 MB body of invalid entries takes seconds and hundreds of megabytes to refuse.
it('has a maximum size for every list and record of every route', () => {
  const isUnbounded = ({ items, maxItems, propertyNames, maxProperties }) =>
    (items && !maxItems) || (propertyNames && !maxProperties);
  const unboundedFields = Object.values(openApi.paths)
    .flatMap(Object.values)
    .flatMap((operation) =>
      listFields(buildRequestSchema(operation), {})
        .filter(({ schemas }) => schemas.some(isUnbounded))
        .map(({ path }) => `${operation.operationId} ${path.join('.')}`),
    );
  expect(unboundedFields).toEqual([]);
});

it('leaves Object.prototype unchanged', () => {
  expect({}.polluted).toBeUndefined();
});

import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { daysFromNow } from '#domain/days.js';
import { issueCode } from '#features/accounts/codes.js';
import { prepareDocument } from '#features/documents/commands/addDocument.js';
import { AccountCode, Session } from '#models/accounts.js';
import { Invitation } from '#models/invitations.js';
import { fileStore } from '#platform/files/fileStore.js';
import { IdempotentAnswer } from '#platform/http/idempotency.js';
import { deleteStaleUploads } from '#platform/jobs/staleUploads.js';
import { RateLimitWindow } from '#platform/rateLimit.js';
import { settings } from '#platform/settings.js';
import { createOwner } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { createInvitation } from '#test/invitations.js';
import { queuedJobs } from '#test/jobs.js';
import { useSingleProcessServer } from '#test/useServer.js';
import { vesselFields } from '#test/vessels.js';
import { loadFeatures } from '../server/loadFeatures.js';

useSingleProcessServer();

describe('sessions, codes, invitations, idempotency keys and rate limit windows', () => {
  const MODELS = [Session, AccountCode, Invitation, IdempotentAnswer, RateLimitWindow];
  const countRows = () => Promise.all(MODELS.map((model) => model.count()));

  async function createExpiringRows() {
    const owner = await createOwner();
    await issueCode(owner.user.id, 'reset_password', null);
    await createInvitation(owner);
    await owner.post('/vessels', vesselFields(), { key: randomUUID() });
    expect(await countRows()).not.toContain(0);
  }

  it('are kept until they expire', async () => {
    await createExpiringRows();
    const expectedCounts = await countRows();
    const { jobs } = await loadFeatures();
    for (const { run } of jobs.filter(({ everyMinutes }) => everyMinutes)) await run({});
    expect(await countRows()).toEqual(expectedCounts);
  });

  it('are deleted by the worker after they expire', async () => {
    await createExpiringRows();
    setClock(daysFromNow(365));
    await expect.poll(countRows).toEqual(MODELS.map(() => 0));
  });
});

it('the worker deletes a stored file whose document was never saved', async () => {
  const upload = { path: path.join(settings.dataDir, 'orphan.pdf'), name: 'orphan.pdf' };
  await fs.writeFile(upload.path, '%PDF-1.7\n');
  const { storageKey } = await prepareDocument(upload);
  setClock(daysFromNow(1));
  await expect.poll(() => queuedJobs('remove-unused-file')).toEqual([]);
  expect(await (await fileStore()).get(storageKey)).toBeNull();
});

it('only temporary uploads older than a day are deleted', async () => {
  const directory = path.join(settings.dataDir, 'uploads');
  await fs.mkdir(directory, { recursive: true });
  for (const name of ['recent', 'stale']) await fs.writeFile(path.join(directory, name), '');
  await fs.utimes(path.join(directory, 'stale'), daysFromNow(-2), daysFromNow(-2));
  await deleteStaleUploads();
  expect(await fs.readdir(directory)).toEqual(['recent']);
});

import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';

function runScript(statements, stdout = 'pipe') {
  const script = `import { log, withLogFields } from '#platform/log.js'; ${statements}`;
  return spawnSync(process.execPath, ['--input-type=module', '--eval', script], {
    stdio: ['ignore', stdout, 'pipe'],
    encoding: 'utf8',
    timeout: 20_000,
  });
}

it('adds context fields to asynchronous lines, without the fields of earlier lines', () => {
  const { stdout } = runScript(`withLogFields({ requestId: 'a1' }, () => {
    log.info({ attempts: 2 }, 'first');
    setImmediate(() => log.info('second'));
  });`);
  const secondLine = JSON.parse(stdout.split('\n')[1]);
  expect(secondLine).toEqual({ level: 30, time: expect.any(String), requestId: 'a1', msg: 'second' });
});

it.runIf(fs.existsSync('/dev/full'))('keeps the process running when the log’s disk is full', () => {
  const fullDevice = fs.openSync('/dev/full', 'w');
  onTestFinished(() => fs.closeSync(fullDevice));
  expect(runScript(`log.error('lost');`, fullDevice).status).toBe(0);
});

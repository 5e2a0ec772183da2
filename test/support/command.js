import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const HAWSER = fileURLToPath(new URL('../../server/cli/hawser.js', import.meta.url));

const withEnvironment = (environment) => ({ env: { ...process.env, ...environment } });

/** Runs the `hawser` command to its end, and gives `{code, stdout, stderr}`. */
export const runHawser = (args, environment, executable = HAWSER) =>
  new Promise((resolve) => {
    execFile(process.execPath, [executable, ...args], withEnvironment(environment), (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

/** Starts `hawser serve` as a process of its own. `stop` gives its exit code. */
export async function spawnServer(environment, executable = HAWSER) {
  const child = spawn(process.execPath, [executable, 'serve'], withEnvironment(environment));
  const exited = once(child, 'close');
  let output = '';

  const url = await new Promise((resolve, reject) => {
    function keep(text) {
      output += text;
      const ready = /Hawser is ready\..*(http:\/\/[^\s)]+)/.exec(output);
      if (ready) resolve(ready[1]);
    }
    child.stdout.on('data', keep);
    child.stderr.on('data', keep);
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, pid: child.pid, output: () => output, stop };
}

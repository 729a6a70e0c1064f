import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { inRoot } from './root.js';

/**
 * Runs a Node script and resolves to what it printed; its standard error goes to ours.
 * With `stdout` set it prints there instead. If it fails, this process exits with its code.
 * @param {string[]} args
 * @param {{ cwd?: string, env?: NodeJS.ProcessEnv, stdout?: NodeJS.WriteStream }} [options]
 */
export async function runNode(args, { cwd = inRoot(), env, stdout } = {}) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['inherit', stdout ?? 'pipe', 'inherit'],
  });
  const stop = () => child.kill();
  process.once('exit', stop);
  const [output, [exitCode]] = await Promise.all([
    child.stdout ? text(child.stdout) : '',
    once(child, 'close'),
  ]);
  process.off('exit', stop);
  if (exitCode !== 0) process.exit(exitCode ?? 1);
  return output.trim();
}

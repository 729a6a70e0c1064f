import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const LAUNCHER = fileURLToPath(new URL('../../../scripts/dataset.js', import.meta.url));

type Env = Record<string, string>;

/** Starts the real, bundled command: offline, and with no setting but those given. */
export function startCommand(args: string[], env: Env = {}) {
  const inherited = Object.entries(process.env).filter(([name]) => !/^(SUNNY_|PORT$)/.test(name));
  return spawn(process.execPath, [LAUNCHER, ...args], {
    env: { ...Object.fromEntries(inherited), SUNNY_OFFLINE: '1', ...env },
  });
}

export async function runCommand(args: string[], env: Env = {}) {
  const child = startCommand(args, env);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode };
}

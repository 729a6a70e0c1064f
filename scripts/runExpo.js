import { inRoot } from './root.js';
import { runNode } from './runNode.js';

/**
 * Runs Expo's command in the app's folder, without its telemetry.
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} [env]
 */
export const runExpo = (args, env) =>
  runNode([inRoot('node_modules/expo/bin/cli'), ...args], {
    cwd: inRoot('apps/mobile'),
    env: { EXPO_NO_TELEMETRY: '1', ...env },
    stdout: process.stderr,
  });

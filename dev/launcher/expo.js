import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const { resolve } = createRequire(import.meta.url);
const PREVIEW_ROOT = fileURLToPath(new URL('..', import.meta.url));

const OFF_THE_NETWORK = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export const spawnExpo = (args, env) =>
  spawn(
    process.execPath,
    [
      '--dns-result-order=ipv4first',
      `--require=${resolve('@firstfans/mobile/scripts/noNetworkProbe.js')}`,
      resolve('expo/bin/cli'),
      ...args,
    ],
    {
      cwd: PREVIEW_ROOT,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, ...OFF_THE_NETWORK, ...env },
    },
  );

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/**
 * Runs what `npm start` runs, with only these settings. `exited` gives `{ code, output }`, and
 * `listening()` the server's address.
 */
export const spawnServer = (settings) => {
  const child = spawn(process.execPath, [MAIN], { env: { PORT: '0', ...settings } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  const listening = () =>
    new Promise((resolve, reject) => {
      child.stdout.on('data', () => {
        const address = output.match(/listening at (https?:[^"]+)"/)?.[1];
        if (address) resolve(address);
      });
      exited.then(() => reject(new Error(output)));
    });
  return { child, exited, listening };
};

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { promisify } from 'node:util';

const LAUNCHER = `${import.meta.dirname}/../launcher/main.js`;

const occupyPort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: server.address().port, free: () => once(server.close(), 'close') };
};

const freePorts = async () => {
  const held = [await occupyPort(), await occupyPort()];
  await Promise.all(held.map(({ free }) => free()));
  return ['--port', held[0].port, '--api-port', held[1].port];
};

const launch = (args, env) =>
  promisify(execFile)(process.execPath, [LAUNCHER, ...args], { env: { ...process.env, ...env } });

test('it prints both addresses, serves from its own clock, and stops everything on Ctrl-C', async () => {
  const running = launch([...(await freePorts()), '--now', '2025-06-12T14:00:00Z']);
  const addresses = [];
  try {
    for await (const line of createInterface(running.child.stdout)) {
      addresses.push(...(line.match(/http:\/\/127\S+/) ?? []));
      if (line.includes('Ctrl-C')) break;
    }
    const [preview, api] = addresses;
    assert.match(await (await fetch(preview)).text(), /<title>FirstFans<\/title>/);
    const { promotions } = await (await fetch(`${api}/search?q=night`)).json();
    assert.equal(promotions[0].date, '2025-06-12');
  } finally {
    running.child.stdout.resume();
    running.child.kill('SIGINT');
  }
  await running;
  for (const address of addresses) await assert.rejects(fetch(address));
});

for (const flag of ['--port', '--api-port']) {
  test(`a busy ${flag} gets one line`, async (t) => {
    const { port, free } = await occupyPort();
    t.after(free);
    await assert.rejects(launch([...(await freePorts()), flag, port]), {
      stderr: `Port ${port} is in use. Stop what is using it, or pass ${flag} with another.\n`,
    });
  });
}

test('a missing database or a bad --now gets one line', async () => {
  const ports = await freePorts();
  const env = { DATABASE_URL: `postgres://127.0.0.1:${ports[1]}/none` };
  await assert.rejects(launch([...ports, '--database'], env), {
    stderr: /^Cannot reach PostgreSQL.*\n$/,
  });
  await assert.rejects(launch(['--now', '2025-06-31T14:00:00Z']), {
    stderr: /^.*Give an instant such as.*\n$/,
  });
});

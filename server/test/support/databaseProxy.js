import { once } from 'node:events';
import net from 'node:net';

/** A loopback relay to the test database, so that an outage touches nobody else who uses it. */
export const openDatabaseProxy = async (t, databaseUrl) => {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let state = 'up';

  const relay = (from, to) => {
    sockets.add(from);
    from.on('data', (bytes) => state === 'up' && to.write(bytes));
    from.on('error', () => from.destroy());
    from.on('close', () => sockets.delete(from) && to.destroy());
  };
  const proxy = net.createServer((client) => {
    if (state === 'down') return client.destroy();
    const database = net.connect(Number(target.port || 5432), target.hostname);
    relay(client, database);
    relay(database, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  const becomes = (next) => () => {
    state = next;
    if (next !== 'silent') dropConnections();
  };
  t.after(() => proxy.close() && dropConnections());

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${proxy.address().port}` }).href,
    dropConnections,
    goDown: becomes('down'),
    goSilent: becomes('silent'),
    comeBack: becomes('up'),
  };
};

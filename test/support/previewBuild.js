import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';
import { spawnExpo } from '@firstfans/dev/launcher/expo.js';
import Fastify from 'fastify';

const BUILDS = fileURLToPath(new URL('../../dev/build/', import.meta.url));

/** Makes the production build of the preview and serves it on loopback. */
export const servePreviewBuild = async () => {
  await mkdir(BUILDS, { recursive: true });
  const root = await mkdtemp(BUILDS);
  const [code] = await once(
    spawnExpo(['export', '--platform', 'web', '--output-dir', root]),
    'exit',
  );
  if (code !== 0) throw new Error('The preview did not build.');

  const server = Fastify({ forceCloseConnections: true });
  await server.register(serveFiles, { root, maxAge: '1h' });
  server.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  const url = await server.listen({ port: 0, host: '127.0.0.1' });

  const close = async () => {
    await server.close();
    await rm(root, { recursive: true });
  };
  return { url, close };
};

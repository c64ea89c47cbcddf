import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@firstfans/contract';

const PATIENCE = 8 * SECOND;

/**
 * Makes `server.close()` wait for replies that are still being sent. Left to itself, Node counts a
 * connection as idle once its reply is queued, and would cut off a slow phone's download.
 */
export const finishRepliesOnClose = (server) => {
  let unfinished = 0;
  server.server.on('request', (request, response) => {
    unfinished += 1;
    response.once('close', () => (unfinished -= 1));
  });
  server.addHook('preClose', async () => {
    const deadline = performance.now() + PATIENCE;
    while (unfinished > 0 && performance.now() < deadline) await setTimeout(20);
    server.server.closeAllConnections();
  });
};

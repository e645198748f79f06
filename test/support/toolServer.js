import { once } from 'node:events';
import express from 'express';
import { adminFirestore } from '../../dev/emulatorAdmin.js';
import { createDevFdcClient } from '../../dev/functions/fdc/devFdcClient.js';
import { createToolRouter } from '../../functions/src/agent/toolRouter.js';

function saveRawBody(request, response, rawBody) {
  request.rawBody = rawBody;
}

/**
 * Serves the tools from this process on a free loopback port, for pairing tokens, against the Firestore emulator.
 * Like a deployed instance it takes concurrent requests; the Functions emulator starts a process for each of them.
 */
export async function startToolServer({ clock, firestore = adminFirestore, fdcClient = createDevFdcClient({}) }) {
  const app = express().use(express.raw({ type: '*/*', verify: saveRawBody }));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  const origin = `http://127.0.0.1:${server.address().port}`;
  app.use(createToolRouter({ clock, firestore, fdcClient, agentOrigin: origin }, async () => null));
  return { origin, close: () => once(server.close(), 'close') };
}

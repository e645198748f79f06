import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { buildFdcHit, buildSearchBody } from '../../../test/support/fdcRecords.js';
import { createFdcClient, FdcError } from './fdcClient.js';

const CRITERIA = { query: 'oats', dataType: ['Survey (FNDDS)'], pageSize: 25 };
let server;

async function connectClient(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createFdcClient({ apiKey: 'test-key', baseUrl: `http://127.0.0.1:${server.address().port}` });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('posts a search as JSON with the key in a header', async () => {
  let received;
  const client = await connectClient(async (request, response) => {
    received = {
      route: `${request.method} ${request.url}`,
      key: request.headers['x-api-key'],
      body: await json(request),
    };
    response.end(JSON.stringify(buildSearchBody([buildFdcHit()])));
  });

  await client.searchFoods(CRITERIA);

  expect(received).toEqual({ route: 'POST /fdc/v1/foods/search', key: 'test-key', body: CRITERIA });
});

test.each([
  [429, '{"error":{"code":"OVER_RATE_LIMIT"}}'],
  [403, '{"error":{"code":"API_KEY_INVALID"}}'],
  [404, ''],
  [200, '<html>Maintenance</html>'],
  [200, '{"results":[]}'],
  [200, '{"foods":[{"id":1}]}'],
])('rejects a search that is answered with %d %s', async (status, body) => {
  const client = await connectClient((_, response) => response.writeHead(status).end(body));

  await expect(client.searchFoods(CRITERIA)).rejects.toThrow(FdcError);
});

test('rejects when the connection is closed', async () => {
  const client = await connectClient((request) => request.socket.destroy());

  await expect(client.searchFoods(CRITERIA)).rejects.toThrow(FdcError);
});

test('rejects when the signal times out while the body is incomplete', async () => {
  const client = await connectClient((_, response) => response.write('{"foods":['));

  await expect(client.searchFoods(CRITERIA, AbortSignal.timeout(50))).rejects.toThrow(FdcError);
});

test('returns null for an unknown fdcId', async () => {
  const client = await connectClient((_, response) => response.writeHead(404).end());

  expect(await client.getFood(1)).toBeNull();
});

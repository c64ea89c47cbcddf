/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { byKind } from '@firstfans/contract';
import { createCatalogClient } from '../../src/api/catalogClient';

const none = byKind(() => []);
const REPLY = {
  catalogId: 'a',
  asOf: '2027-01-01T00:00:00.000Z',
  full: true,
  ...none,
  removed: none,
};
const BODY = JSON.stringify(REPLY);

const server = createServer();
let client;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  client = createCatalogClient(`http://127.0.0.1:${server.address().port}`);
});

afterEach(() => jest.useRealTimers());

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

/** Makes a call, and resolves once the server holds its request. */
const receive = async (call) => {
  const outcome = call.catch(() => 'failed');
  const [request, response] = await once(server, 'request');
  return { request, response, outcome };
};

const FAULTS = {
  'a 500': (response) => response.writeHead(500).end(BODY),
  'a 429': (response) => response.writeHead(429).end(),
  'no body': (response) => response.end(),
  'a login page': (response) => response.end('<h1>Sign in</h1>'),
  'null for a body': (response) => response.end('null'),
  'JSON that stops short': (response) => response.end(BODY.slice(0, -1)),
  'a list missing': (response) => response.end(JSON.stringify({ ...REPLY, games: undefined })),
  'a bad asOf': (response) => response.end(JSON.stringify({ ...REPLY, asOf: 'today' })),
  'a dropped connection': (response) => response.write(BODY.slice(0, 9), () => response.destroy()),
  'gzip that stops short': (response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(BODY).subarray(0, 60)),
};

test('a sound reply is handed on', async () => {
  const { request, response, outcome } = await receive(client.fetchCatalog(REPLY.asOf));
  response.end(BODY);
  expect(decodeURIComponent(request.url)).toBe(`/catalog?since=${REPLY.asOf}`);
  expect(await outcome).toEqual(REPLY);
});

test.each(Object.keys(FAULTS))('a reply with %s fails', async (fault) => {
  const { response, outcome } = await receive(client.fetchCatalog());
  FAULTS[fault](response);
  expect(await outcome).toBe('failed');
});

test.each([
  [14_999, REPLY],
  [15_000, 'failed'],
])('a reply that starts at once has until 15 s to finish: %d ms', async (taken, expected) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { response, outcome } = await receive(client.fetchCatalog());
  response.write(BODY.slice(0, 9));
  jest.advanceTimersByTime(taken);
  response.end(BODY.slice(9));
  expect(await outcome).toEqual(expected);
});

test('a search sends what was typed as text, and hangs up when it is called off', async () => {
  const typed = 'A&M 50% + #1?';
  const search = new AbortController();
  const { request, response, outcome } = await receive(client.search(typed, search.signal));
  expect(new URLSearchParams(request.url.slice('/search'.length)).get('q')).toBe(typed);
  search.abort();
  await once(response, 'close');
  expect(await outcome).toBe('failed');
});

import { createJsonResponse, waitForAbort } from '../../dev/fakes/responses';
import { createApiClient } from '../../src/api/client';
import { CATALOG_FAULTS } from '../support/catalogFaults';
import { advanceTime } from '../support/clock';
import { API_URL, createFakeServer } from '../support/fakeServer';

let server;
let api;

beforeEach(() => {
  server = createFakeServer();
  api = createApiClient({ apiUrl: API_URL, fetch: server.fetch });
});

/** Returns the rejection of `request` after the 10 s timeout has passed. */
async function getRejection(request) {
  const outcome = Promise.allSettled([request]);
  await advanceTime(10_000);
  const [{ reason }] = await outcome;
  return reason;
}

test('getCatalog without since sends no query and resolves to the catalog', async () => {
  expect(await api.getCatalog()).toEqual(server.catalog);
  expect(server.requests[0].url).toBe(`${API_URL}/catalog`);
});

test('getCatalog encodes a since value with a UTC offset', async () => {
  await api.getCatalog('2027-01-10T09:00:00+02:00');

  const { searchParams } = new URL(server.requests[0].url);
  expect(searchParams.get('since')).toBe('2027-01-10T09:00:00+02:00');
});

test('getCatalog resolves to null on status 204', async () => {
  expect(await api.getCatalog(server.catalog.updatedAt)).toBeNull();
});

test.each(CATALOG_FAULTS)('getCatalog rejects with $code on $name', async ({ code, respond }) => {
  server.handlers['GET /catalog'] = (request) => respond(request, server.catalog);

  expect(await getRejection(api.getCatalog())).toMatchObject({ name: 'AppError', code });
});

test('a request is aborted at 10 s and not before', async () => {
  server.handlers['GET /catalog'] = waitForAbort;
  Promise.allSettled([api.getCatalog()]);

  await advanceTime(9999);
  expect(server.requests[0].signal.aborted).toBe(false);
  await advanceTime(1);

  expect(server.requests[0].signal.aborted).toBe(true);
});

test('the timeout rejects a response whose body stalls and ignores the abort', async () => {
  const readWithoutSettling = () => new Promise(jest.fn());
  server.handlers['GET /catalog'] = () =>
    Object.assign(createJsonResponse({}), { text: readWithoutSettling, json: readWithoutSettling });
  const onRejected = jest.fn();

  api.getCatalog().catch(onRejected);
  await advanceTime(10_000);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'network_unavailable' }));
});

test('a connection failure rejects with network_unavailable', async () => {
  server.handlers['GET /catalog'] = () => Promise.reject(new TypeError('Network request failed'));

  await expect(api.getCatalog()).rejects.toMatchObject({ code: 'network_unavailable' });
});

test('an error response provides its code and Retry-After', async () => {
  server.handlers['POST /auth/code'] = () =>
    createJsonResponse({ code: 'rate_limited', message: 'Limit.' }, 429, { 'Retry-After': '90' });

  await expect(api.requestCode('ruth@example.com')).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSec: 90 },
  });
});

test('a token is sent as a bearer header', async () => {
  server.handlers['DELETE /auth/session'] = () => new Response(null, { status: 204 });

  await api.deleteSession('token-1');

  expect(server.requests[0].headers.get('Authorization')).toBe('Bearer token-1');
});

test('status 204 is rejected where a body is required', async () => {
  server.handlers['POST /auth/refresh'] = () => new Response(null, { status: 204 });

  await expect(api.refreshSession('token-1')).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});

test('getAudioUrl accepts an apiUrl with a trailing slash', () => {
  const client = createApiClient({ apiUrl: `${API_URL}/`, fetch: server.fetch });

  expect(client.getAudioUrl({ audioUrl: '/audio/a.m4a' })).toBe(`${API_URL}/audio/a.m4a`);
});

import { addServerSimulation } from '../../dev/serverSimulation';
import { createApiClient } from '../../src/api/client';
import { advanceTime, setLocalTime } from '../support/clock';
import { createPhone } from '../support/phone';

function createSimulation(mode) {
  const device = addServerSimulation(createPhone(), mode);
  return { device, api: createApiClient(device) };
}

test('server mode forwards requests', async () => {
  const { api, device } = createSimulation('server');

  await api.getCatalog();

  expect(device.server.requests).toHaveLength(1);
});

test('fixture mode serves a valid catalog around the current date without the server', async () => {
  setLocalTime('2030-06-15T09:00');
  const { api, device } = createSimulation('fixture');

  const { verses, devotionals } = await api.getCatalog();

  expect(verses.map(({ date }) => date)).toContain('2030-06-15');
  expect(devotionals.map(({ date }) => date)).toContain('2030-06-15');
  expect(device.server.requests).toEqual([]);
});

test('fixture mode forwards other requests', async () => {
  const { api } = createSimulation('fixture');

  await expect(api.requestCode('ruth@example.com')).rejects.toMatchObject({ code: 'not_found' });
});

test('server mode replaces the fixture with any published catalog', async () => {
  const { api, device } = createSimulation('fixture');
  const { updatedAt } = await api.getCatalog();
  device.server.publishCatalog({ prompts: [] });

  device.serverModeStore.setState({ mode: 'server' });

  expect(await api.getCatalog(updatedAt)).toEqual(device.server.catalog);
});

test('timeout mode fails a request at the client timeout', async () => {
  const onRejected = jest.fn();
  createSimulation('timeout').api.getCatalog().catch(onRejected);

  await advanceTime(9999);
  expect(onRejected).not.toHaveBeenCalled();
  await advanceTime(1);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'network_unavailable' }));
});

test.each([
  ['error', 'internal_server_error'],
  ['offline', 'network_unavailable'],
])('%s mode fails a request with %s', async (mode, code) => {
  await expect(createSimulation(mode).api.getCatalog()).rejects.toMatchObject({ code });
});

test('entering and leaving offline mode notifies network listeners', async () => {
  const { device } = createSimulation('server');
  const listener = jest.fn();
  device.network.subscribe(listener);

  device.serverModeStore.setState({ mode: 'offline' });
  await advanceTime();
  device.serverModeStore.setState({ mode: 'server' });
  await advanceTime();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('offline mode stays offline when the real network connects', () => {
  const phone = createPhone();
  const listener = jest.fn();
  addServerSimulation(phone, 'offline').network.subscribe(listener);

  phone.network.setOnline(true);

  expect(listener).toHaveBeenCalledWith(false);
});

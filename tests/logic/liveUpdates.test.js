import { advanceTime } from '../support/clock';
import { createFakeBackupServer } from '../support/fakeBackupServer';
import { addEntry, listBodies, signIn, startPhone, startSignedInPhone } from '../support/journal';

let services;
let server;

const getSocket = () => server.sockets.at(-1);

async function emitSocketEvent(handlerName, event) {
  getSocket()[handlerName](event);
  await advanceTime();
}

const sendMessage = (type) => emitSocketEvent('onmessage', { data: JSON.stringify({ type }) });

beforeEach(async () => {
  services = await startPhone();
  ({ server } = services.device);
});

test('a signed-out phone sends nothing', async () => {
  await emitSocketEvent('onopen');
  expect(getSocket().send).not.toHaveBeenCalled();
});

test('signing in opens a socket that authenticates', async () => {
  await signIn(services);
  await emitSocketEvent('onopen');
  expect(getSocket().send.mock.calls).toEqual([['{"type":"authenticate","token":"token-1"}']]);
});

test('signing out closes the authenticated socket', async () => {
  await signIn(services);
  const socket = getSocket();
  await services.account.signOut();
  expect(socket.close).toHaveBeenCalled();
});

test('catalog.updated requests the catalog', async () => {
  const requestCount = server.countRequests('GET /catalog');
  await sendMessage('catalog.updated');
  expect(server.countRequests('GET /catalog')).toBe(requestCount + 1);
});

describe('after another phone has backed up an entry', () => {
  beforeEach(async () => {
    server = createFakeBackupServer();
    const otherPhone = await startSignedInPhone(server);
    services = await startSignedInPhone(server);
    await addEntry(otherPhone, 'Remote');
    await advanceTime();
  });

  test('journal.updated downloads it', async () => {
    await sendMessage('journal.updated');
    expect(await listBodies(services)).toEqual(['Remote']);
  });

  test('a reconnection downloads it, because its event may have been missed', async () => {
    await emitSocketEvent('onclose');
    await advanceTime(2000);
    await emitSocketEvent('onopen');
    expect(await listBodies(services)).toEqual(['Remote']);
  });
});

test('a malformed message is reported and leaves the socket open', async () => {
  await emitSocketEvent('onmessage', { data: '<html>' });
  expect(services.device.reportedErrors).toMatchObject([{ description: 'handle live update' }]);
  expect(getSocket().close).not.toHaveBeenCalled();
});

test('the reconnection delay doubles', async () => {
  for (const expectedDelayMs of [2000, 4000, 8000]) {
    const closedSocket = getSocket();
    await emitSocketEvent('onclose');
    await advanceTime(expectedDelayMs - 1);
    expect(getSocket()).toBe(closedSocket);
    await advanceTime(1);
    expect(getSocket()).not.toBe(closedSocket);
  }
});

test('the socket stays closed in the background, and opens in the foreground', async () => {
  services.device.appState.setState('background');
  await advanceTime(600_000);
  expect(server.sockets).toHaveLength(1);
  expect(getSocket().close).toHaveBeenCalled();

  services.device.appState.setState('active');
  expect(server.sockets).toHaveLength(2);
});

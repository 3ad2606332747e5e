import { requireNativeModule } from 'expo';
import * as connectivity from 'react-native-watch-connectivity';

import { watch as wearWatch } from '../../src/device/wearWatch';
import { watch as appleWatch } from '../../src/device/appleWatch';

jest.mock('react-native-watch-connectivity', () => ({
  getIsWatchAppInstalled: jest.fn(),
  transferUserInfo: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { on: jest.fn() },
}));

jest.mock('expo', () => {
  const dataLayer = { isAvailable: jest.fn(), getLogs: jest.fn(), putContext: jest.fn() };
  return { requireNativeModule: () => dataLayer };
});

const MESSAGE = { id: 'log-1', json: '{}' };

beforeEach(() => jest.clearAllMocks());

describe('Apple Watch', () => {
  function receiveMessages(messages) {
    appleWatch.subscribe(jest.fn());
    const [, handleUserInfo] = connectivity.watchEvents.on.mock.calls[0];
    handleUserInfo(messages);
  }

  afterEach(() => appleWatch.acknowledgeLogs([MESSAGE.id]));

  test('subscribes to logs before any other event', () => {
    appleWatch.subscribe(jest.fn());

    expect(connectivity.watchEvents.on.mock.calls[0][0]).toBe('user-info');
  });

  test('lists a log once when the library replays it', async () => {
    receiveMessages([MESSAGE, MESSAGE]);

    expect(await appleWatch.listPendingLogs()).toEqual([MESSAGE]);
  });

  test('sends an acknowledgement and forgets the log', async () => {
    receiveMessages([MESSAGE]);

    await appleWatch.acknowledgeLogs([MESSAGE.id]);

    expect(connectivity.transferUserInfo).toHaveBeenCalledWith({ acknowledgedIds: [MESSAGE.id] });
    expect(await appleWatch.listPendingLogs()).toEqual([]);
  });

  test.each([
    [true, [[{ json: '{}' }]]],
    [false, []],
  ])('sends the context only to an installed app (installed: %p)', async (isInstalled, calls) => {
    connectivity.getIsWatchAppInstalled.mockResolvedValue(isInstalled);

    await appleWatch.sendContext('{}');

    expect(connectivity.updateApplicationContext.mock.calls).toEqual(calls);
  });
});

describe('Wear OS', () => {
  const dataLayer = requireNativeModule('WearDataLayer');

  test('lists the logs in the Data Layer', async () => {
    dataLayer.isAvailable.mockResolvedValue(true);
    dataLayer.getLogs.mockResolvedValue([MESSAGE]);

    expect(await wearWatch.listPendingLogs()).toEqual([MESSAGE]);
  });

  test('leaves the Data Layer alone on a phone that lacks it', async () => {
    dataLayer.isAvailable.mockResolvedValue(false);

    await wearWatch.sendContext('{}');

    expect(await wearWatch.listPendingLogs()).toEqual([]);
    expect(dataLayer.putContext).not.toHaveBeenCalled();
  });
});

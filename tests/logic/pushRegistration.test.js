import { push } from '../../src/device/push';
import { advanceTime } from '../support/clock';
import { createPhone, startServices } from '../support/phone';

const getPushToken = async (services) => (await services.settings.getSettings()).pushToken;

test("the PushService's token is stored in the settings", async () => {
  const services = await startServices();

  expect(await getPushToken(services)).toBe('dev-push-token');
});

test('a refused permission removes the token on return to the app', async () => {
  const phone = createPhone();
  const services = await startServices(phone);

  phone.notifications.permission = 'denied';
  phone.appState.setState('active');
  await advanceTime();

  expect(await getPushToken(services)).toBeNull();
});

test('the production PushService gives no token and no error', async () => {
  const phone = createPhone({ push });
  const services = await startServices(phone);

  expect(await getPushToken(services)).toBeNull();
  expect(phone.reportedErrors).toEqual([]);
});

import { createDevice } from '../src/device/createDevice';
import { createFakePush } from './fakes/push';

/** A development build uses the real adapters, except for push. */
export function createPhoneDevice(serverUrls) {
  const device = createDevice(serverUrls);
  return { ...device, push: createFakePush(device.notifications) };
}

/**
 * @typedef {object} PushService The app's interface to a push vendor.
 * @property {() => Promise<string | null>} register Resolves to null when permission is refused.
 * @property {(handler: (message: {body: string}) => void) => () => void} onMessage
 */

/** Keeps the `pushToken` setting equal to the token that the `PushService` gives. */
export function createPushRegistration({ device, events, settings, runInBackground }) {
  async function updateToken() {
    const pushToken = await device.push.register();
    const current = await settings.getSettings();
    if (pushToken !== current.pushToken) await settings.updateSettings({ pushToken });
  }

  return {
    start() {
      const requestUpdate = () => runInBackground('register for push', updateToken);
      requestUpdate();
      return events.subscribe(['active'], requestUpdate);
    },
  };
}

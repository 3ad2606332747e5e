/**
 * No push vendor is chosen, so there is no token and no message.
 *
 * @type {import('../services/pushRegistration').PushService}
 */
export const push = {
  register: async () => null,
  onMessage: () => () => undefined,
};

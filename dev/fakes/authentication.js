/** Tests and the dev panel set `hasPasscode` and `succeeds`. */
export function createFakeAuthentication() {
  const fake = {
    hasPasscode: true,
    succeeds: true,
    promptCount: 0,
    isAvailable: async () => fake.hasPasscode,
    async authenticate() {
      fake.promptCount += 1;
      return fake.succeeds;
    },
  };
  return fake;
}

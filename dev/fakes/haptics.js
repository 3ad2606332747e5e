export function createFakeHaptics() {
  const fake = {
    tickCount: 0,
    async playTick() {
      fake.tickCount += 1;
    },
  };
  return fake;
}

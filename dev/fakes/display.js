export function createFakeDisplay() {
  const fake = {
    keepAwakeTags: new Set(),
    colorScheme: 'system',
    async setKeepAwake(tag, isOn) {
      if (isOn) fake.keepAwakeTags.add(tag);
      else fake.keepAwakeTags.delete(tag);
    },
    setColorScheme(scheme) {
      fake.colorScheme = scheme;
    },
  };
  return fake;
}

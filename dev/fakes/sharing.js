/** Records each share in `shares`. `captureView(viewRef)` resolves to the image. */
export function createFakeSharing(captureView) {
  const fake = {
    shares: [],
    async shareView(viewRef, { title }) {
      fake.shares.push({ title, image: await captureView(viewRef) });
    },
    async shareText(file) {
      fake.shares.push(file);
    },
    removeTemporaryFiles() {
      fake.shares = [];
    },
  };
  return fake;
}

/**
 * Audio files in memory. `files` maps a path to `{size, uri}`. `fetchFile(url, {signal, onProgress})`
 * resolves to such a file.
 */
export function createFakeAudioFiles(fetchFile, files = new Map()) {
  const fake = {
    files,
    fetchFile,
    availableBytes: 2_000_000_000,
    getAvailableBytes: () => fake.availableBytes,
    getUri: (path) => files.get(path)?.uri ?? `file:///missing/${path}`,
    getSize: (path) => files.get(path)?.size ?? null,
    listPaths: () => [...files.keys()],
    remove: (path) => void files.delete(path),
    async download(url, path, { signal, onProgress }) {
      // As on Android, an interrupted download leaves a partial file.
      files.set(path, { size: 0, uri: null });
      files.set(path, await fake.fetchFile(url, { signal, onProgress }));
    },
    async move(fromPath, toPath) {
      files.set(toPath, files.get(fromPath));
      files.delete(fromPath);
    },
  };
  return fake;
}

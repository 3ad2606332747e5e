import { Directory, File, Paths } from 'expo-file-system';

import { excludeFromBackup } from './backupExclusion';

const getDirectory = () => new Directory(Paths.document, 'audio');
const getFile = (path) => new File(getDirectory(), path);

/** Downloaded audio. Each `path` is relative to the audio directory. */
export const audioFiles = {
  getAvailableBytes: () => Paths.availableDiskSpace,
  getUri: (path) => getFile(path).uri,

  /** Returns null when the file does not exist. */
  getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  listPaths() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  async download(url, path, { signal, onProgress }) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    await excludeFromBackup(directory.uri);
    await File.downloadFileAsync(url, getFile(path), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },

  move: (fromPath, toPath) => getFile(fromPath).move(getFile(toPath), { overwrite: true }),

  remove(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};

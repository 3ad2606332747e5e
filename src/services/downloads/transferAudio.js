import { AppError } from '../../domain/AppError';

/** Space left for the database and the system after a download. */
const RESERVED_BYTES = 10_000_000;

/** The name contains the audio's content hash, so a new version never overwrites a playing one. */
export function getLocalPath(meditation) {
  return meditation.audioUrl.split('/').at(-1);
}

function checkFreeSpace(audioFiles, meditation, cause) {
  const availableBytes = audioFiles.getAvailableBytes();
  if (availableBytes < meditation.audioBytes + RESERVED_BYTES) {
    const message = `audioBytes=${meditation.audioBytes} exceeds availableBytes=${availableBytes}.`;
    throw new AppError('storage_full', message, { cause });
  }
}

/** Downloads under a temporary name, and gives the file its own name only when it is whole. */
export async function transferAudio(audioFiles, url, meditation, { signal, onProgress }) {
  const temporaryPath = `${getLocalPath(meditation)}.partial`;
  checkFreeSpace(audioFiles, meditation);
  try {
    await audioFiles.download(url, temporaryPath, {
      signal,
      onProgress: (bytes) => onProgress(Math.min(1, bytes / meditation.audioBytes)),
    });
    const bytes = audioFiles.getSize(temporaryPath);
    if (bytes !== meditation.audioBytes) {
      throw new Error(`Received ${bytes} bytes, expected ${meditation.audioBytes}.`);
    }
    await audioFiles.move(temporaryPath, getLocalPath(meditation));
  } catch (cause) {
    // The file system has no error code for a full disk.
    checkFreeSpace(audioFiles, meditation, cause);
    throw new AppError('download_failed', `Download of ${url} failed: ${cause.message}`, { cause });
  } finally {
    audioFiles.remove(temporaryPath);
  }
}

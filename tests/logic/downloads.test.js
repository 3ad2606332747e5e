import { advanceTime } from '../support/clock';
import { deferTransfers, downloadMeditation, findMeditation } from '../support/meditations';
import { createPhone, startServices } from '../support/phone';

let phone;
let services;
let meditation;

const listDownloads = () => services.downloads.listDownloads();
const getFileName = ({ audioUrl }) => audioUrl.replace('/audio/', '');

async function relaunchServices() {
  services.stopAll();
  services = await startServices(phone);
}

async function publishMeditations(meditations) {
  phone.server.publishCatalog({ meditations });
  services.catalogSync.requestSync();
  await advanceTime();
}

beforeEach(async () => {
  phone = createPhone();
  services = await startServices(phone);
  meditation = findMeditation(phone, 300);
});

describe('states', () => {
  test('a finished download has its size, a relative path and a local URI', async () => {
    await downloadMeditation(services, meditation);

    expect(await listDownloads()).toMatchObject([
      { state: 'done', bytes: meditation.audioBytes, localPath: getFileName(meditation) },
    ]);
    expect(phone.audioFiles.listPaths()).toEqual([getFileName(meditation)]);
    expect(await services.downloads.getLocalUri(meditation.id)).toMatch(/^file:/);
  });

  test('a second download is queued until the first is done', async () => {
    const { transfers } = deferTransfers(phone);
    const second = findMeditation(phone, 600);
    const getStates = async () =>
      Object.fromEntries((await listDownloads()).map((row) => [row.meditationId, row.state]));

    await downloadMeditation(services, meditation);
    await downloadMeditation(services, second);
    expect(await getStates()).toEqual({ [meditation.id]: 'downloading', [second.id]: 'queued' });
    transfers[0].resolve();
    await advanceTime();

    expect(await getStates()).toEqual({ [meditation.id]: 'done', [second.id]: 'downloading' });
  });

  test('a running download has progress and no local URI', async () => {
    const { transfers } = deferTransfers(phone);
    await downloadMeditation(services, meditation);

    transfers[0].onProgress(meditation.audioBytes * 0.4);

    expect(services.downloads.progressStore.getState()[meditation.id]).toBeCloseTo(0.4);
    expect(await services.downloads.getLocalUri(meditation.id)).toBeNull();
  });

  test('concurrent and repeated requests transfer the file once', async () => {
    const download = jest.spyOn(phone.audioFiles, 'download');

    await Promise.all([1, 2].map(() => downloadMeditation(services, meditation)));
    await downloadMeditation(services, meditation);

    expect(download).toHaveBeenCalledTimes(1);
  });
});

describe('removal', () => {
  test('cancelling a running download leaves no row, file or error', async () => {
    deferTransfers(phone);
    await downloadMeditation(services, meditation);

    await services.downloads.removeDownload(meditation.id);
    await advanceTime();

    expect(await listDownloads()).toEqual([]);
    expect(phone.audioFiles.listPaths()).toEqual([]);
    expect(phone.reportedErrors).toEqual([]);
  });

  test('a cancelled queued download never starts', async () => {
    const { transfers } = deferTransfers(phone);
    await downloadMeditation(services, findMeditation(phone, 600));
    await downloadMeditation(services, meditation);

    await services.downloads.removeDownload(meditation.id);
    transfers[0].resolve();
    await advanceTime();

    expect(transfers).toHaveLength(1);
  });

  test('a request right after a cancel downloads the file', async () => {
    const { restore } = deferTransfers(phone);
    await downloadMeditation(services, meditation);
    restore();

    await Promise.all([
      services.downloads.removeDownload(meditation.id),
      downloadMeditation(services, meditation),
    ]);

    expect(await listDownloads()).toMatchObject([{ state: 'done' }]);
    expect(phone.audioFiles.listPaths()).toEqual([getFileName(meditation)]);
  });

  test('removing a finished download deletes its file', async () => {
    await downloadMeditation(services, meditation);

    await services.downloads.removeDownload(meditation.id);

    expect(await listDownloads()).toEqual([]);
    expect(phone.audioFiles.listPaths()).toEqual([]);
  });
});

describe('failures', () => {
  async function expectFailure(errorCode) {
    await advanceTime();
    expect(await listDownloads()).toMatchObject([{ state: 'failed', errorCode }]);
    expect(phone.audioFiles.listPaths()).toEqual([]);
  }

  test.each([
    ['a truncated body', (audioBytes) => audioBytes - 1],
    ['the HTML page of a captive portal', () => 2048],
    ['an oversized body', (audioBytes) => audioBytes + 1],
  ])('%s fails with download_failed and leaves no file', async (_name, getSize) => {
    phone.audioFiles.fetchFile = async () => ({ size: getSize(meditation.audioBytes) });

    await downloadMeditation(services, meditation);

    await expectFailure('download_failed');
  });

  test('a full disk fails with storage_full before any transfer', async () => {
    const { transfers } = deferTransfers(phone);
    phone.audioFiles.availableBytes = meditation.audioBytes;

    await downloadMeditation(services, meditation);

    await expectFailure('storage_full');
    expect(transfers).toEqual([]);
  });

  test('a disk that fills during the transfer fails with storage_full', async () => {
    const { transfers } = deferTransfers(phone);
    await downloadMeditation(services, meditation);

    phone.audioFiles.availableBytes = 0;
    transfers[0].reject(new Error('write failed'));

    await expectFailure('storage_full');
  });

  test('a failure does not block the next download in the queue', async () => {
    const { transfers } = deferTransfers(phone);
    await downloadMeditation(services, meditation);
    await downloadMeditation(services, findMeditation(phone, 600));

    transfers[0].reject(new Error('Connection reset'));
    await advanceTime();

    expect(transfers).toHaveLength(2);
  });

  test('a kill at 40% is failed at the next launch, without its partial file, and retries', async () => {
    const { transfers, restore } = deferTransfers(phone);
    await downloadMeditation(services, meditation);
    transfers[0].onProgress(meditation.audioBytes * 0.4);
    expect(phone.audioFiles.listPaths()).toHaveLength(1);
    restore();

    await relaunchServices();
    await expectFailure('download_failed');
    await downloadMeditation(services, meditation);

    expect(await listDownloads()).toMatchObject([{ state: 'done', errorCode: null }]);
  });

  test('a finished download whose file is missing is failed at the next launch', async () => {
    await downloadMeditation(services, meditation);
    phone.audioFiles.files.clear();

    await relaunchServices();

    await expectFailure('download_failed');
  });
});

describe('a catalog change after the download', () => {
  let revised;

  beforeEach(async () => {
    await downloadMeditation(services, meditation);
    revised = { ...meditation, audioUrl: '/audio/revised.0123abcd.m4a', audioBytes: 1234 };
  });

  test('changed audio is downloaded', async () => {
    await publishMeditations([revised]);

    expect(await listDownloads()).toMatchObject([{ state: 'done', bytes: 1234 }]);
    expect(await services.downloads.getLocalUri(meditation.id)).toContain(getFileName(revised));
  });

  test('a replaced file, which may be playing, is deleted only at the next launch', async () => {
    await publishMeditations([revised]);
    expect(phone.audioFiles.listPaths()).toContain(getFileName(meditation));

    await relaunchServices();

    expect(phone.audioFiles.listPaths()).toEqual([getFileName(revised)]);
  });

  test('a failed refresh keeps the old file and its captions', async () => {
    const { transfers } = deferTransfers(phone);
    await publishMeditations([{ ...revised, captions: [] }]);

    transfers[0].reject(new Error('Connection reset'));
    await advanceTime();

    expect(await services.downloads.getLocalUri(meditation.id)).toContain(getFileName(meditation));
    expect(await services.catalog.getMeditation(meditation.id)).toMatchObject({
      captions: meditation.captions,
    });
  });

  test('a download that is removed during its refresh stays removed', async () => {
    deferTransfers(phone);
    await publishMeditations([revised]);

    await services.downloads.removeDownload(meditation.id);
    await advanceTime();

    expect(await listDownloads()).toEqual([]);
    expect(phone.audioFiles.listPaths()).toEqual([]);
  });

  test('a changed title is stored without a transfer', async () => {
    const { transfers } = deferTransfers(phone);

    await publishMeditations([{ ...meditation, title: 'Renamed' }]);

    expect(await listDownloads()).toMatchObject([{ meditation: { title: 'Renamed' } }]);
    expect(transfers).toEqual([]);
  });

  test('a meditation that left the catalog still plays from its file', async () => {
    await publishMeditations([]);

    await services.playback.startMeditation(meditation.id);

    expect(phone.audio.getNarration()).toMatchObject({
      isPlaying: true,
      source: { uri: expect.stringMatching(/^file:/) },
    });
  });

  test('a meditation that left the catalog cannot be downloaded again', async () => {
    await publishMeditations([]);
    await services.downloads.removeDownload(meditation.id);

    await expect(services.downloads.requestDownload(meditation.id)).rejects.toMatchObject({
      code: 'meditation_removed',
    });
  });
});

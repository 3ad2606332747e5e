const TITLE = /^Cast Your Cares/;

module.exports = {
  async player({ launch, openTab, press, expectText, callServices, capture }) {
    await launch();
    await openTab('Library');
    await press('Anxiety', 'radio');
    await press(TITLE);
    await expectText(/^−4:5\d$/);
    await press('Favorite Cast Your Cares', 'checkbox');
    await press('Download Cast Your Cares');
    await callServices(({ playback }) => playback.seekTo(112));
    await capture('playing');
    for (const [label, name] of [
      ['Sound', 'sound'],
      ['Sleep timer', 'sleep-timer'],
      ['Text', 'text'],
      ['Share meditation', 'share'],
    ]) {
      await press(label);
      await capture(name);
      await press('Close');
    }
    await press('Minimize player');
    await press('All', 'radio');
    await capture('library');
    await press('End session');
    await capture('closing');
  },

  async 'sleep-timer'({ launch, press, expectText, callServices, capture }) {
    await launch({ url: '/meditation/into-your-hand' });
    await press('Sleep timer');
    await press('10 minutes', 'radio');
    await expectText(/^−0:[1-5]\d$/);
    await callServices(({ playback }) => playback.seekTo(59));
    await expectText(/^Sound fades in/);
    await capture('closing');
    await press('Skip rating');
    await capture('mini-player');
  },

  async 'stalled-stream'({ launch, expectText, capture, page }) {
    // A stalled element sends no further time updates.
    await page.addInitScript(() => {
      const stopUpdates = ({ target }) => target.currentTime > 2 && (target.ontimeupdate = null);
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function playUntilStall() {
        this.addEventListener('timeupdate', stopUpdates);
        return play.call(this);
      };
    });
    await launch({ url: '/meditation/come-to-me' });
    await expectText(/^−2:5\d$/);
    await page.waitForTimeout(2500);
    await page.clock.fastForward(16_000);
    await expectText(/has stalled/);
    await capture('player');
  },

  async library({ launch, openTab, press, getControl, expectText, setServerMode, capture }) {
    await launch();
    await openTab('Library');
    await expectText(/\d+ meditations/);
    await press('Search', 'checkbox');
    await getControl('Search meditations', 'searchbox').fill('volcano');
    await capture('no-match');
    await press('Search', 'checkbox');
    await setServerMode('offline');
    await capture('offline');
    await press('Sleep', 'radio');
    await press(/^He Will Not Slumber/);
    await expectText('Connect to play, or download for offline use.');
    await capture('player-offline');
  },

  async downloads({ launch, press, expectText, callServices, capture }) {
    const requestDownload = (id) =>
      callServices(({ downloads }, value) => downloads.requestDownload(value), id);
    await launch();
    await expectText('Verse of the Day');
    await press('Settings');
    await press(/^Downloads/);
    await capture('empty');

    await requestDownload('cast-your-cares');
    await expectText(/^0\.[1-9] MB$|^[1-9]\.\d MB$/);
    await callServices(({ device }) => void (device.audioFiles.availableBytes = 0));
    await requestDownload('be-still');
    await expectText(/storage is full/);
    await callServices(({ device: { audioFiles } }) => {
      audioFiles.availableBytes = 1e9;
      audioFiles.fetchFile = (_url, { onProgress }) => new Promise(() => onProgress(400_000));
    });
    await requestDownload('lie-down-in-peace');
    await requestDownload('new-every-morning');
    await capture('states');
    await press('Remove download of Cast Your Cares');
    await capture('remove');
  },
};

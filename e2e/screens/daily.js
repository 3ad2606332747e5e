module.exports = {
  async onboarding({ launch, press, expectText, capture, page }) {
    await launch({ settings: { onboarded: false } });
    await expectText('Be still with God');
    await capture('calm');
    await press('Continue');
    await capture('scripture');
    await press('Continue');
    await capture('rhythm');
    await press('Continue');
    await capture('length');
    await press('Continue');
    await capture('reminders');
    await page.goto('/no-such-screen');
    await expectText('This path ends here');
    await capture('not-found');
  },

  async today({ launch, addDemoData, press, expectText, capture, page }) {
    await launch();
    await addDemoData();
    await expectText('Verse of the Day');
    await capture('morning');
    await press('Share verse');
    await capture('share-verse');
    await press('Close');
    await press(/min read/);
    await capture('devotional');
    await press('Mark complete');
    await expectText('Completed');
    await capture('devotional-completed');
    await press('Share devotional');
    await capture('share-devotional');
    await press('Close');
    await press('Back');
    await page.clock.fastForward('04:00:00');
    await expectText('Good afternoon');
    await capture('afternoon');
    await page.clock.fastForward('07:00:00');
    await expectText('Wind down');
    await capture('evening');
  },

  async 'first-launch'({ launch, openTab, press, expectText, setServerMode, capture, page }) {
    await launch({ serverMode: 'timeout' });
    await expectText('I feel anxious');
    await capture('today-loading');
    await openTab('Library');
    await capture('library-loading');
    await setServerMode('offline');
    await page.clock.fastForward(10_000);
    await expectText('The Library is on its way');
    await capture('library-offline');
    await openTab('Today');
    await capture('today-offline');
    await openTab('Progress');
    await press('Past devotionals');
    await capture('past-devotionals-offline');
  },

  async 'stale-cache'({ launch, expectText, setServerMode, capture, page }) {
    await launch({ serverMode: 'fixture' });
    await expectText('Verse of the Day');
    await setServerMode('error');
    await page.clock.fastForward(7 * 24 * 3600_000);
    await expectText(/^Verse for/);
    await capture('today');
    await page.goto('/devotional/2001-01-01');
    await expectText('This devotional isn’t here yet');
    await capture('devotional-missing');
    await page.goto('/meditation/unknown');
    await expectText('This meditation isn’t available');
    await capture('meditation-missing');
  },

  async failure({ launch, callServices, openTab, expectText, capture, page }) {
    await launch();
    await expectText('Verse of the Day');
    await callServices(({ database }) => database.exec('DROP TABLE journal_entries'));
    await openTab('Journal');
    await expectText('This didn’t load');
    await capture('read');
    await callServices(({ database }) => database.exec('PRAGMA user_version = 999'));
    await page.reload();
    await expectText('Let’s try that again');
    await capture('start-up');
  },

  async breathing({ launch, openTab, press, expectText, capture, page }) {
    await launch();
    await openTab('Breathe');
    await capture('setup');
    await press('Share exercise');
    await capture('share');
    await press('Close');
    await press('Begin');
    await expectText('Breathe in');
    await page.clock.fastForward(59_000);
    await capture('running');
    await press('Pause');
    await capture('paused');
    await press('Resume');
    await page.clock.fastForward(120_000);
    await press('Calm, 4 of 5', 'radio');
    await capture('closing');
  },
};

module.exports = {
  async anxious({ launch, press, capture, page }) {
    await launch();
    await press('I feel anxious');
    await page.clock.fastForward(3000);
    await capture('pause');
    await page.clock.fastForward(10_000);
    await capture('breathe');
    await press('Skip');
    await capture('pray');
    await press('Continue');
    await press('5 things you can see', 'checkbox');
    await press('4 things you can touch', 'checkbox');
    await capture('ground');
    await press('Continue');
    await capture('question');
    await press('Not yet');
    await capture('not-yet');
    await press('Get help now');
    await capture('help');
    await press('Back');
    await press('Go through it again');
    for (let step = 0; step < 4; step += 1) await press('Skip');
    await press('Yes');
    await capture('steadier');
  },

  async journal({
    launch,
    addDemoData,
    openTab,
    press,
    getControl,
    callServices,
    expectText,
    capture,
  }) {
    await launch();
    await openTab('Journal');
    await expectText('Your reflections will appear here.');
    await capture('empty');
    await press('Recently Deleted');
    await capture('deleted-empty');
    await press('Back');
    await addDemoData();
    await capture('list');
    await getControl('Search your reflections', 'searchbox').fill('volcano');
    await capture('no-match');
    await press('Clear search');
    await press(/^Today/);
    await press('Delete entry');
    await capture('delete');
    await press('Delete');
    await press('Recently Deleted');
    await capture('deleted');
    await press('Back');
    await callServices(({ settings }) => settings.updateSettings({ journalLockOn: true }));
    await capture('locked');
  },

  async editor({ launch, openTab, press, type, expectText, capture }) {
    await launch();
    await expectText('Verse of the Day');
    await openTab('Journal');
    await press('New entry');
    await press('Save');
    await capture('blank');
    await press('Choose a prompt');
    await capture('prompts');
    await press(/\?$/);
    await type(
      'Your reflection',
      'I want to walk into Monday at the pace of someone who is being led, and stop treating every message as an emergency.',
    );
    await press('Scripture', 'checkbox');
    await capture('writing');
    await press('New tag');
    await press('Add tag');
    await capture('new-tag');
    await press('Close');
    await press('Back');
    await capture('draft');
    await press(/^Draft/);
    await type('Your reflection', 'A very long paste. '.repeat(300));
    await press('Save');
    await capture('too-long');
    await press('Discard draft');
    await capture('discard');
  },

  async 'editor-draft'({ launch, addDemoData, openTab, press, type, expectText, capture, page }) {
    await launch();
    await addDemoData();
    await openTab('Journal');
    await press(/^Today/);
    await type('Your reflection', 'Mostly at work, and in the hour before the children wake.');
    await press('Back');
    await press(/^Draft/);
    await capture('restored');
    await press('Undo changes');
    await capture('undo');
    await page.goto('/journal/unknown');
    await expectText('This entry isn’t here');
    await capture('missing');
  },

  async progress({ launch, addDemoData, openTab, press, capture }) {
    const captureList = async (label, name) => {
      await press(label);
      await capture(name);
      await press('Back');
    };
    await launch();
    await openTab('Progress');
    await capture('empty');
    await captureList('Favorites', 'favorites-empty');
    await captureList('Session history', 'history-empty');
    await addDemoData();
    await capture('summary');
    await openTab('Today');
    await press(/^Favorite/, 'checkbox');
    await openTab('Progress');
    await captureList('Favorites', 'favorites');
    await captureList('Session history', 'history');
    await captureList('Past devotionals', 'past-devotionals');
    await openTab('Library');
    await press('Favorite An Open Hand', 'checkbox');
    await openTab('Progress');
    await press('Favorites');
    await press('Meditations', 'radio');
    await capture('favorite-meditations');
  },
};

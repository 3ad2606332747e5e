const { createEmail, readEmailedCode } = require('../support/app');

module.exports = {
  async settings({ launch, press, type, callServices, capture }) {
    await launch();
    await press('Settings');
    await capture('main');
    await press(/^Theme/);
    await capture('theme');
    await press('Close');
    await press('About Stillbrook');
    await capture('about');
    await press('Back');
    await press('Reminders');
    await press('Morning reminder', 'switch');
    await press('Evening reminder', 'switch');
    await capture('reminders');
    await callServices(({ device, events }) => {
      device.notifications.permission = 'denied';
      events.publish('active');
    });
    await capture('reminders-denied');
    await press(/^Morning time/);
    await capture('reminders-time');
    await type(/^Time/, '13:00');
    await press('Set time');
    await capture('reminders-refused');
  },

  async 'account-refusals'({ launch, addDemoData, press, type, expectText, capture, page }) {
    const email = createEmail();
    const refuseRequests = (method, path, status, json) =>
      page.route(`**${path}*`, async (route) => {
        if (route.request().method() !== method) return route.fallback();
        await route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } });
      });
    await launch({ url: '/account' });
    await type('Email address', email);
    await press('Send code');
    const code = await readEmailedCode(email);
    for (const [status, errorCode, text] of [
      [401, 'expired_code', /has expired/],
      [429, 'rate_limited', /Too many tries/],
    ]) {
      await refuseRequests('POST', '/auth/verify', status, { code: errorCode });
      await type('Six-digit code', '');
      await type('Six-digit code', code);
      await expectText(text);
      await capture(errorCode.replace('_', '-'));
    }
    await page.unrouteAll();
    await press('Sign in');
    await expectText('Journal backed up');

    const fields = { 'entries.0.body': 'Invalid.' };
    await refuseRequests('PUT', '/backup/journal', 422, { code: 'validation_failed', fields });
    await addDemoData({ entryCount: 1 });
    await expectText('1 entry isn’t backed up');
    await capture('rejected-entry');
    await refuseRequests('GET', '/backup/journal', 401, { code: 'unauthorized' });
    await press('Back up now');
    await expectText(/sign-in has expired/);
    await capture('expired-session');
  },

  async account({ launch, addDemoData, press, type, expectText, setServerMode, capture }) {
    const email = createEmail();
    const otherEmail = createEmail();
    await launch();
    await addDemoData();
    await press('Settings');
    await press(/^Back up your journal/);
    await capture('email');
    await setServerMode('offline');
    await type('Email address', email);
    await press('Send code');
    await capture('email-offline');
    await setServerMode('server');
    await press('Send code');
    const code = await readEmailedCode(email);
    await type('Six-digit code', code === '123456' ? '654321' : '123456');
    await expectText(/isn’t right/);
    await capture('code-wrong');
    await type('Six-digit code', code);
    await expectText('Journal backed up');
    await capture('backed-up');
    await setServerMode('offline');
    await press('Back up now');
    await capture('backup-failed');
    await setServerMode('server');
    await press('Delete account');
    await capture('delete');
    await press('Cancel');
    await press('Sign out');
    await type('Email address', otherEmail);
    await press('Send code');
    await type('Six-digit code', await readEmailedCode(otherEmail));
    await expectText('A different account');
    await capture('consent');
    await press('Back');
    await press('Delete all data');
    await capture('delete-all');
  },
};

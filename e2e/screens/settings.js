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

import { screen } from 'expo-router/testing-library';

import { setLocalTime } from '../support/clock';
import { pressControlTwice } from '../support/doubleTap';
import {
  createErrorResponse,
  createFakeBackupServer,
  SIGN_IN_CODE,
} from '../support/fakeBackupServer';
import { addEntry, EMAIL, listBodies, signIn } from '../support/journal';
import { createPhone } from '../support/phone';
import { launchApp, pressControl, runInApp, typeText, waitForTime } from '../support/renderApp';

const CODE_FIELD = 'Six-digit code';
const OTHER_EMAIL = 'naomi@example.com';

let phone;
let server;
let services;

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function requestCode(email = EMAIL) {
  await typeText('Email address', email);
  await pressControl('Send code');
}

beforeEach(async () => {
  server = createFakeBackupServer();
  ({ phone, services } = await launchApp({ phone: createPhone({ server }), url: '/account' }));
  await runInApp(() => addEntry(services, 'Kept'));
});

describe('email form', () => {
  test('an invalid address is explained', async () => {
    await requestCode('ruth');
    expectText('Enter an email address, like name@example.com.');
  });

  test('a rate limit says how long to wait', async () => {
    server.handlers['POST /auth/code'] = () =>
      createErrorResponse(429, 'rate_limited', { headers: { 'Retry-After': '1500' } });
    await requestCode();
    expectText('Too many tries. Please wait 25 minutes.');
  });

  test('a double tap requests one code', async () => {
    await typeText('Email address', EMAIL);
    await pressControlTwice('Send code');
    expect(server.countRequests('POST /auth/code')).toBe(1);
  });
});

describe('code form', () => {
  beforeEach(() => requestCode());

  test('a pasted code with spaces signs in and backs up', async () => {
    await typeText(CODE_FIELD, ' 123 456 ');
    expectText('Journal backed up');
    expect(server.listEntries(EMAIL)).toMatchObject([{ body: 'Kept' }]);
  });

  test.each([
    ['an incomplete code', '123', 'Enter all six digits.'],
    ['a wrong code', '654321', 'That code isn’t right. Check the email and try again.'],
  ])('%s is explained', async (_name, code, expectedMessage) => {
    await typeText(CODE_FIELD, code);
    await pressControl('Sign in');
    expectText(expectedMessage);
  });

  test('an expired code is explained', async () => {
    server.handlers['POST /auth/verify'] = () => createErrorResponse(401, 'expired_code');
    await typeText(CODE_FIELD, SIGN_IN_CODE);
    expectText('That code has expired. Send a new one.');
  });

  test('a code entered offline can be submitted again', async () => {
    await runInApp(() => phone.network.setOnline(false));
    await typeText(CODE_FIELD, SIGN_IN_CODE);
    expectText('Stillbrook can’t reach its server. Check your connection.');
    await runInApp(() => phone.network.setOnline(true));
    await pressControl('Sign in');
    expectText('Journal backed up');
  });

  test('a new code can be requested after the countdown', async () => {
    await waitForTime(29_000, 29_000);
    expect(screen.getByRole('button', { name: 'Send a new code in 0:01' })).toBeDisabled();
    await waitForTime(1000);
    await pressControl('Send a new code');
    expect(server.countRequests('POST /auth/code')).toBe(2);
    expect(screen.getByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();
  });

  test('a clock that moves backwards does not extend the countdown', async () => {
    setLocalTime('2027-01-10T08:00');
    await waitForTime(1000);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});

describe('signed in', () => {
  beforeEach(() => runInApp(() => signIn(services)));

  test('a failed backup is shown until its retry succeeds', async () => {
    server.dropNextReply('PUT /backup/journal');
    await runInApp(() => addEntry(services, 'New'));
    expectText(/Your entries are safe on this phone/);
    await waitForTime(5000, 5000);
    expectText('Journal backed up');
  });

  test('rejected entries are counted', async () => {
    server.isValidEntry = () => false;
    await runInApp(() => addEntry(services, 'New'));
    expectText('1 entry isn’t backed up');
  });

  test('an expired session offers sign-in with the same address', async () => {
    server.accountIdsByToken.clear();
    await pressControl('Back up now');
    expectText(/Your sign-in has expired/);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  test('deleting the account keeps the entries on the phone', async () => {
    await pressControl('Delete account');
    await pressControl('Delete account and backup');
    expectText('Back up your journal');
    expect(server.listEntries(EMAIL)).toEqual([]);
    expect(await listBodies(services)).toEqual(['Kept']);
  });

  test('another account gets the entries only after consent', async () => {
    await pressControl(/^Sign out/);
    await requestCode(OTHER_EMAIL);
    await typeText(CODE_FIELD, SIGN_IN_CODE);
    expectText(/This phone has 1 entry from before/);
    expect(server.listEntries(OTHER_EMAIL)).toEqual([]);

    await pressControl('Add to this account');
    expect(server.listEntries(OTHER_EMAIL)).toMatchObject([{ body: 'Kept' }]);
  });
});

import { screen } from 'expo-router/testing-library';

import { splitParagraphs } from '../../src/domain/devotional';
import { DEFAULT_TODAY } from '../support/clock';
import { createPhone } from '../support/phone';
import { launchApp, listLogs, pressControl, waitForTime } from '../support/renderApp';

const DEVOTIONAL_URL = `/devotional/${DEFAULT_TODAY}`;

let phone;
let devotional;

beforeEach(() => {
  phone = createPhone();
  devotional = phone.server.catalog.devotionals.find(({ date }) => date === DEFAULT_TODAY);
});

test('the card on Today opens the passage, reflection and action step', async () => {
  await launchApp({ phone });

  await pressControl(new RegExp(`^${devotional.title}`));

  const { passageText, reflection, actionStep } = devotional;
  for (const text of [passageText, ...splitParagraphs(reflection), actionStep]) {
    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  }
});

test('Mark complete logs the devotional with its reading time', async () => {
  const { services } = await launchApp({ phone, url: DEVOTIONAL_URL });
  await waitForTime(90_000, 90_000);

  await pressControl('Mark complete');

  expect(await listLogs(services)).toMatchObject([
    { kind: 'devotional', refId: devotional.id, durationSec: 90, completed: true },
  ]);
});

test('a completed devotional stays completed after a relaunch', async () => {
  const { app } = await launchApp({ phone, url: DEVOTIONAL_URL });
  await pressControl('Mark complete');
  app.unmount();

  await launchApp({ phone, url: DEVOTIONAL_URL });

  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark complete' })).toBeNull();
});

test('Today shows the completion and the streak after going back', async () => {
  await launchApp({ phone, url: DEVOTIONAL_URL });
  await pressControl('Mark complete');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: /, Completed$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 day streak' })).toBeOnTheScreen();
});

test('Mark complete on a full disk states the cause and stays available', async () => {
  await launchApp({ phone, url: DEVOTIONAL_URL });
  jest.spyOn(phone.connection, 'runAsync').mockRejectedValue(new Error('database or disk is full'));

  await pressControl('Mark complete');

  expect(screen.getByRole('alert', { name: /storage is full/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
});

test('a date that is not cached shows a message', async () => {
  await launchApp({ phone, url: '/devotional/2020-01-01' });

  expect(screen.getByText('This devotional isn’t here yet')).toBeOnTheScreen();
});

test('an invalid date opens the devotional of today', async () => {
  await launchApp({ phone, url: '/devotional/2027-02-30' });

  expect(screen.getByRole('heading', { name: devotional.title })).toBeOnTheScreen();
});

test('Past devotionals lists the days before today, newest first', async () => {
  await launchApp({ phone, url: '/progress' });

  await pressControl('Past devotionals');

  const [earlier, later] = phone.server.catalog.devotionals;
  const cards = screen.getAllByRole('button', { name: /Jan \d+$/ });
  expect(cards).toHaveLength(2);
  expect(cards[0]).toHaveTextContent(later.title, { exact: false });
  expect(cards[1]).toHaveTextContent(earlier.title, { exact: false });
});

import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { addDemoData } from '../../dev/demoData';
import { pressControlTwice } from '../support/doubleTap';
import {
  addEntry,
  createDraft,
  editEntry,
  fillDisk,
  freeDisk,
  listBodies,
  listEntries,
} from '../support/journal';
import { launchApp, pressControl, runInApp, typeText } from '../support/renderApp';

const BODY_FIELD = 'Your reflection';
const SEARCH_FIELD = 'Search your reflections';

const getBodyText = () => screen.getByLabelText(BODY_FIELD).props.value;

async function launchNewEntry() {
  const launch = await launchApp({ url: '/journal' });
  await pressControl('New entry');
  return launch;
}

async function launchWithEntries(...bodies) {
  const launch = await launchApp({ url: '/journal' });
  for (const body of bodies) await runInApp(() => addEntry(launch.services, body));
  return launch;
}

async function deleteEntry(name) {
  await pressControl(name);
  await pressControl('Delete entry');
  await pressControl('Delete');
}

test('acceptance check 3: saving an empty body is refused with a message, and creates no entry', async () => {
  const { services } = await launchNewEntry();
  await pressControl('Save');
  expect(screen.getByText('Write something to save.')).toBeOnTheScreen();
  expect(await listEntries(services)).toEqual([]);
});

test('acceptance check 4: an entry deleted with confirmation leaves the list and search', async () => {
  await launchWithEntries('Morning rain', 'Evening walk');

  await deleteEntry(/Morning rain/);

  expect(screen.getByText('Evening walk')).toBeOnTheScreen();
  expect(screen.queryByText('Morning rain')).toBeNull();
  await typeText(SEARCH_FIELD, 'rain');
  expect(screen.getByText('No entries match')).toBeOnTheScreen();
});

describe('list', () => {
  test('a saved entry replaces the empty state', async () => {
    await launchApp({ url: '/journal' });
    expect(screen.getByText('Your reflections will appear here.')).toBeOnTheScreen();
    await pressControl('Write your first entry');
    await typeText(BODY_FIELD, 'First words');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Today.*First words/ })).toBeOnTheScreen();
    expect(screen.queryByText('Draft · not saved yet')).toBeNull();
  });

  test('the next page loads at the end of the list', async () => {
    const { services } = await launchApp({ url: '/journal' });
    await runInApp(() => addDemoData(services, { entryCount: 45, logCount: 0 }));
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(30);
    await runInApp(() => fireEvent(getList(), 'endReached'));
    expect(getList().props.data).toHaveLength(45);
  });

  test('a custom tag filters the list', async () => {
    await launchWithEntries('Tagged', 'Untagged');
    await pressControl(/, Tagged/);
    await pressControl('New tag');
    await typeText('Tag name', ' #Family ');
    await pressControl('Add tag');
    await pressControl('Save');

    await pressControl('Family', 'radio');

    expect(screen.getByText('Tagged')).toBeOnTheScreen();
    expect(screen.queryByText('Untagged')).toBeNull();
  });

  test('Recently Deleted restores an entry', async () => {
    await launchWithEntries('Morning rain');
    await deleteEntry(/Morning rain/);
    await pressControl('Recently Deleted');
    expect(screen.getByText('Kept until February 9')).toBeOnTheScreen();
    await pressControl('Restore');
    await pressControl('Back');
    expect(screen.getByText('Morning rain')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  const body = 'Still here. '.repeat(100);

  async function writeFromDevotional() {
    const launch = await launchApp({ url: '/devotional/2027-01-10' });
    const { devotionals, prompts } = launch.phone.server.catalog;
    const { promptId } = devotionals.find(({ date }) => date === '2027-01-10');
    await pressControl('Reflect');
    await typeText(BODY_FIELD, body);
    return { ...launch, prompt: prompts.find(({ id }) => id === promptId) };
  }

  test('Reflect saves an entry with the prompt of the devotional', async () => {
    const { services, prompt } = await writeFromDevotional();
    await pressControl('Save');
    expect(await listEntries(services)).toMatchObject([
      { body, promptId: prompt.id, promptText: prompt.text },
    ]);
  });

  test('1,200 characters and their prompt come back after Back', async () => {
    const { prompt } = await writeFromDevotional();
    await pressControl('Back');
    await pressControl('Reflect');
    expect(getBodyText()).toBe(body);
    expect(screen.getByText(prompt.text)).toBeOnTheScreen();
  });

  test('1,200 characters and their prompt come back after the app is killed', async () => {
    const { app, phone, prompt } = await writeFromDevotional();
    app.unmount();
    await launchApp({ phone, url: '/journal' });
    await pressControl(/^Draft · not saved yet/);
    expect(getBodyText()).toBe(body);
    expect(screen.getByText(prompt.text)).toBeOnTheScreen();
  });

  test('the text comes back after the lock, although the prompt was removed', async () => {
    const { phone, services } = await writeFromDevotional();
    await pressControl('Remove prompt');
    await runInApp(() => services.journalLock.setEnabled(true));
    await runInApp(() => phone.appState.setState('background'));
    await runInApp(() => phone.appState.setState('active'));
    await pressControl('Unlock');
    expect(getBodyText()).toBe(body);
  });

  test('Undo changes, once confirmed, returns a restored draft to the saved text', async () => {
    await launchWithEntries('Saved');
    await pressControl(/, Saved/);
    await typeText(BODY_FIELD, 'Unsaved');
    await pressControl('Back');
    await pressControl(/, Saved/);
    expect(getBodyText()).toBe('Unsaved');
    await pressControl('Undo changes');
    await pressControl('Discard changes');
    expect(getBodyText()).toBe('Saved');
  });
});

describe('saving', () => {
  const longBody = 'a'.repeat(5000);

  test('an over-long paste stays on screen and is explained', async () => {
    await launchNewEntry();
    await typeText(BODY_FIELD, `${longBody}abc`);
    await pressControl('Save');
    expect(screen.getByText('3 characters over the limit of 5,000')).toBeOnTheScreen();
    expect(screen.getByText(/Shorten this one to save it/)).toBeOnTheScreen();
    expect(getBodyText()).toBe(`${longBody}abc`);
  });

  test('on a full disk the text is kept, also past Back, and saves once there is space', async () => {
    const { phone, services } = await launchNewEntry();
    await fillDisk(phone);
    await typeText(BODY_FIELD, longBody);
    await pressControl('Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    await pressControl('Back');

    await freeDisk(phone);
    await pressControl(/^Draft · not saved yet/);
    await pressControl('Save');

    expect(await listBodies(services)).toEqual([longBody]);
    expect(screen.queryByText('Draft · not saved yet')).toBeNull();
  });

  test('a double tap on Save creates one entry and closes one screen', async () => {
    const { app, services } = await launchNewEntry();
    await typeText(BODY_FIELD, 'Once');
    await pressControlTwice('Save');
    expect(await listBodies(services)).toEqual(['Once']);
    expect(app.getPathname()).toBe('/journal');
  });

  test('an autocorrection that arrives during Save leaves no draft', async () => {
    const { services } = await launchNewEntry();
    await typeText(BODY_FIELD, 'Amen');
    const { saveEntry } = services.journal;
    services.journal.saveEntry = (draft) => {
      const result = saveEntry(draft);
      fireEvent.changeText(screen.getByLabelText(BODY_FIELD), 'Amen.');
      return result;
    };
    await pressControl('Save');
    expect(await services.journalDrafts.listDrafts()).toEqual([]);
  });

  test('an entry that changes while its editor is open keeps both texts', async () => {
    const { services } = await launchWithEntries('Original');
    const [{ id }] = await listEntries(services);
    await pressControl(/Original/);
    await runInApp(() => editEntry(services, id, { body: 'From the other phone' }));
    await typeText(BODY_FIELD, 'Typed here');
    await pressControl('Save');
    expect(screen.getByText('From the other phone')).toBeOnTheScreen();
    expect(screen.getByText('Typed here')).toBeOnTheScreen();
  });
});

test.each(['/journal', '/journal/entry', '/journal/new', '/journal/deleted'])(
  'the lock hides the text at %s until it is unlocked',
  async (url) => {
    const { phone, services } = await launchApp({
      settings: { onboarded: true, journalLockOn: true },
    });
    phone.authentication.succeeds = false;
    await runInApp(async () => {
      await addEntry(services, 'Private', { id: 'entry' });
      await services.journal.deleteEntry(await addEntry(services, 'Private'));
      await services.journalDrafts.saveDraft(createDraft(services, 'Private'), null);
    });
    const countPrivateTexts = () =>
      screen.queryAllByText('Private', { includeHiddenElements: true }).length +
      screen.queryAllByDisplayValue('Private', { includeHiddenElements: true }).length;

    await runInApp(() => router.navigate(url));
    expect(countPrivateTexts()).toBe(0);

    phone.authentication.succeeds = true;
    await pressControl('Unlock');
    expect(countPrivateTexts()).toBeGreaterThan(0);
  },
);

test('with the lock on, the journal is covered while the app switcher shows it', async () => {
  const { phone } = await launchApp({
    url: '/journal',
    settings: { onboarded: true, journalLockOn: true },
  });
  expect(screen.queryByTestId('journal-cover')).not.toBeOnTheScreen();

  await runInApp(() => phone.appState.setState('inactive'));

  expect(screen.getByTestId('journal-cover')).toBeOnTheScreen();
});

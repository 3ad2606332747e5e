import fs from 'node:fs';

import { ExtensionStorage } from '@bacons/apple-targets';

import { widgets } from '../../src/device/iosWidgets';
import { WIDGET_LINKS } from '../../src/domain/widgetVerses';

jest.mock('@bacons/apple-targets');

const readSwift = (fileName) =>
  fs.readFileSync(require.resolve(`../../targets/widget/${fileName}`), 'utf8');

test('the verses are stored where the Swift widget reads them, and it is reloaded', async () => {
  const verses = [{ date: '2027-01-10', dateLabel: 'Jan 10', reference: 'Psalm 23:2', text: 'He' }];

  await widgets.setVerses(verses);

  const [appGroup] = ExtensionStorage.mock.lastCall;
  const [storageKey, json] = ExtensionStorage.prototype.set.mock.lastCall;
  expect(readSwift('VerseProvider.swift')).toContain(`appGroup = "${appGroup}"`);
  expect(readSwift('VerseProvider.swift')).toContain(`storageKey = "${storageKey}"`);
  expect(JSON.parse(json)).toEqual(verses);
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalled();
});

test.each(Object.entries(WIDGET_LINKS))('the Swift widget has the %s link', (name, link) => {
  expect(readSwift('VerseWidget.swift')).toContain(`${name} = URL(string: "${link}")`);
});

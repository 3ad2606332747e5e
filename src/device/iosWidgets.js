import { ExtensionStorage } from '@bacons/apple-targets';

// targets/widget/VerseProvider.swift reads this key in this App Group.
const APP_GROUP = 'group.app.stillbrook';
const STORAGE_KEY = 'verses';

export const widgets = {
  async setVerses(verses) {
    new ExtensionStorage(APP_GROUP).set(STORAGE_KEY, JSON.stringify(verses));
    ExtensionStorage.reloadWidget();
  },

  /** WidgetKit updates the widget in its own process and never runs JavaScript. */
  registerTaskHandler() {},
};

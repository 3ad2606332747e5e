/** `verses` is what the home screen would hold: null until the app has sent any. */
export function createFakeWidgets() {
  const widgets = {
    verses: null,
    /** The function that Android would call with no screen open. */
    listVersesHeadless: null,

    async setVerses(verses) {
      widgets.verses = verses;
    },
    registerTaskHandler(listVerses) {
      widgets.listVersesHeadless = listVerses;
    },
  };
  return widgets;
}

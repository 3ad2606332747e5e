import { formatLocalDate } from '../i18n/format';
import { createCoalescedTask } from './coalescedTask';
import { listUpcomingVerses } from './upcomingVerses';

const VERSE_LIMIT = 90;

/** Gives the home screen widgets enough verses to change daily while the app stays closed. */
export function createWidgetSync({ database, device, events, runInBackground }) {
  async function listWidgetVerses() {
    const verses = await listUpcomingVerses(database, VERSE_LIMIT);
    return verses.map((verse) => ({
      ...verse,
      dateLabel: formatLocalDate(verse.date, 'shortMonthDay'),
    }));
  }

  const updateWidgets = createCoalescedTask(async () =>
    device.widgets.setVerses(await listWidgetVerses()),
  );
  const updateInBackground = () => runInBackground('update the widgets', updateWidgets);

  return {
    listWidgetVerses,

    /** Call it after the tables were emptied: the widgets then receive no verses. */
    clear: updateWidgets,

    registerHeadlessTask: () => device.widgets.registerTaskHandler(listWidgetVerses),

    start() {
      updateInBackground();
      return events.subscribe(['catalog', 'dayChanged'], updateInBackground);
    },
  };
}

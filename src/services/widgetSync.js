import { format } from 'date-fns/format';

import { parseLocalDate } from '../domain/localDate';
import { buildWidgetVerses } from '../domain/widgetVerses';
import { createCoalescedTask } from './coalescedTask';
import { listUpcomingVerses } from './upcomingVerses';

const VERSE_LIMIT = 90;

const formatDate = (localDate) => format(parseLocalDate(localDate), 'MMM d');

/** Gives the home screen widgets enough verses to change daily while the app stays closed. */
export function createWidgetSync({ database, device, events, runInBackground }) {
  async function listWidgetVerses() {
    return buildWidgetVerses(await listUpcomingVerses(database, VERSE_LIMIT), formatDate);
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

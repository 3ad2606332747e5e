import { toLocalDate } from '../domain/localDate';
import { selectWidgetVerse } from '../domain/widgetVerses';
import { MediumVerseWidget } from './MediumVerseWidget';
import { SmallVerseWidget } from './SmallVerseWidget';

/** The keys are the widget names in app.config.js. */
const WIDGET_COMPONENTS = { VerseSmall: SmallVerseWidget, VerseMedium: MediumVerseWidget };

export const WIDGET_NAMES = Object.keys(WIDGET_COMPONENTS);

/** Returns today's Android widget in both color schemes. `width` and `height` are in dp. */
export function renderVerseWidget({ widgetName, width, height }, verses) {
  const Widget = WIDGET_COMPONENTS[widgetName];
  const props = { verse: selectWidgetVerse(verses, toLocalDate(new Date())), width, height };
  return { light: <Widget scheme="light" {...props} />, dark: <Widget scheme="dark" {...props} /> };
}

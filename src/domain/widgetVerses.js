/** targets/widget/VerseWidget.swift has the same links. */
export const WIDGET_LINKS = {
  today: 'stillbrook://',
  breathe: 'stillbrook://breathe/session?pattern=calm&minutes=1',
  anxious: 'stillbrook://anxious',
};

/**
 * Returns the verse of `localDate`, else the most recent earlier one with `isFallback` set, else
 * null. `widgetVerses` is in ascending date order.
 */
export function selectWidgetVerse(widgetVerses, localDate) {
  const verse = widgetVerses.filter(({ date }) => date <= localDate).at(-1);
  return verse ? { ...verse, isFallback: verse.date !== localDate } : null;
}

import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { renderVerseWidget, WIDGET_NAMES } from '../widgets/renderVerseWidget';

export const widgets = {
  async setVerses(verses) {
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => renderVerseWidget(widgetInfo, verses),
      });
    }
  },

  /** Android runs the handler with no screen open when a widget is added, resized or due. */
  registerTaskHandler(listVerses) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      renderWidget(renderVerseWidget(widgetInfo, await listVerses()));
    });
  },
};

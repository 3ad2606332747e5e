import { PixelRatio } from 'react-native';
import {
  FlexWidget,
  ImageWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
} from 'react-native-android-widget';

import appConfig from '../../app.config';
import { widgets } from '../../src/device/androidWidgets';
import { renderVerseWidget } from '../../src/widgets/renderVerseWidget';
import { setLocalTime } from '../support/clock';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('../../assets/images/widget-landscape-light.png', () => 'light landscape');
jest.mock('../../assets/images/widget-landscape-dark.png', () => 'dark landscape');

const SMALL = { widgetName: 'VerseSmall', width: 160, height: 160 };
const MEDIUM = { widgetName: 'VerseMedium', width: 340, height: 170 };
const VERSE = {
  date: '2027-01-10',
  dateLabel: 'Jan 10',
  reference: 'Psalm 23:2',
  text: 'He leads me beside still waters.',
};
const LIBRARY_COMPONENTS = Object.values(jest.requireActual('react-native-android-widget'));

/** Expands the app's components, and lists the library's elements in document order. */
function listElements(element) {
  if (!LIBRARY_COMPONENTS.includes(element.type)) return listElements(element.type(element.props));
  const children = [element.props.children].flat().filter(Boolean);
  return [element, ...children.flatMap(listElements)];
}

const listProps = (element, type) =>
  listElements(element)
    .filter((candidate) => candidate.type === type)
    .map(({ props }) => props);

const listTexts = (widget) => listProps(widget.light, TextWidget).map(({ text }) => text);

function getVerseProps(widgetInfo, text) {
  return listProps(renderVerseWidget(widgetInfo, [{ ...VERSE, text }]).light, TextWidget)[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
});

describe('the small widget', () => {
  test("shows today's reference", () => {
    expect(listTexts(renderVerseWidget(SMALL, [VERSE]))).toEqual(['TODAY', 'Psalm 23:2']);
  });

  test('shows the date of an earlier verse', () => {
    setLocalTime('2027-01-12T00:00');

    expect(listTexts(renderVerseWidget(SMALL, [VERSE]))).toEqual(['JAN 10', 'Psalm 23:2']);
  });

  test('invites the user to open the app when it has no verse', () => {
    expect(listTexts(renderVerseWidget(SMALL, []))).toContain('Open for today’s verse');
  });

  test.each(['light', 'dark'])('draws the %s landscape', (scheme) => {
    const [{ image }] = listProps(renderVerseWidget(SMALL, [VERSE])[scheme], ImageWidget);

    expect(image).toBe(`${scheme} landscape`);
  });
});

describe('the medium widget', () => {
  test('shows the verse, its reference and two buttons', () => {
    expect(listTexts(renderVerseWidget(MEDIUM, [VERSE]))).toEqual([
      'He leads me beside still waters.',
      'Psalm 23:2',
      'Breathe',
      'Anxious',
    ]);
  });

  test('shows the date of an earlier verse', () => {
    setLocalTime('2027-01-12T00:00');

    expect(listTexts(renderVerseWidget(MEDIUM, [VERSE]))).toContain('Psalm 23:2 · Jan 10');
  });

  test('keeps its buttons when it has no verse', () => {
    expect(listTexts(renderVerseWidget(MEDIUM, []))).toEqual([
      'Open Stillbrook to load today’s verse.',
      'Breathe',
      'Anxious',
    ]);
  });

  test('has a labeled link for the card and for each button', () => {
    const links = listProps(renderVerseWidget(MEDIUM, [VERSE]).light, FlexWidget)
      .filter(({ clickAction }) => clickAction === 'OPEN_URI')
      .map(({ accessibilityLabel, clickActionData }) => [accessibilityLabel, clickActionData.uri]);

    expect(links).toEqual([
      ['He leads me beside still waters. Psalm 23:2', 'stillbrook://'],
      ['Breathe', 'stillbrook://breathe/session?pattern=calm&minutes=1'],
      ['Anxious', 'stillbrook://anxious'],
    ]);
  });

  test('has another background in dark mode', () => {
    const { light, dark } = renderVerseWidget(MEDIUM, [VERSE]);
    const getGradient = (element) => listElements(element)[0].props.style.backgroundGradient;

    expect(getGradient(dark)).not.toEqual(getGradient(light));
  });

  test('shrinks a long verse, and truncates it above the buttons', () => {
    expect(getVerseProps(MEDIUM, VERSE.text).style.fontSize).toBe(19);
    expect(getVerseProps(MEDIUM, 'still waters '.repeat(40))).toMatchObject({
      maxLines: 4,
      truncate: 'END',
      style: { fontSize: 13 },
    });
  });

  test('keeps one line at its minimum size with large system text', () => {
    PixelRatio.getFontScale.mockReturnValue(2);

    expect(getVerseProps({ ...MEDIUM, width: 250, height: 110 }, VERSE.text).maxLines).toBe(1);
  });
});

describe('the adapter', () => {
  test('updates each widget that app.config.js declares', async () => {
    const [, options] = appConfig.plugins.find(([name]) => name === 'react-native-android-widget');

    await widgets.setVerses([VERSE]);

    expect(requestWidgetUpdate.mock.calls.map(([request]) => request.widgetName)).toEqual(
      options.widgets.map(({ name }) => name),
    );
  });

  test('renders the stored verses when Android runs the headless task', async () => {
    const renderWidget = jest.fn();
    widgets.registerTaskHandler(async () => [VERSE]);
    const [handleTask] = registerWidgetTaskHandler.mock.lastCall;

    await handleTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo: SMALL, renderWidget });

    expect(listTexts(renderWidget.mock.lastCall[0])).toContain('Psalm 23:2');
  });
});

import { screen, within } from 'expo-router/testing-library';
import { PixelRatio, StyleSheet } from 'react-native';

import { createFakeSharing } from '../../dev/fakes/sharing';
import { TEXT_SCALES } from '../../src/domain/settings';
import { formatCitation } from '../../src/i18n/format';
import { DEFAULT_TODAY } from '../support/clock';
import { createPhone } from '../support/phone';
import { launchApp, listLogs, pressControl } from '../support/renderApp';

const DEVOTIONAL_URL = `/devotional/${DEFAULT_TODAY}`;

/** The captured card is off screen, and hidden from screen readers. */
const HIDDEN = { includeHiddenElements: true };

/** The image is the test instance of the view that the ref holds. */
function createSharingPhone() {
  const captureView = async (viewRef) =>
    screen.root.find((node) => node.instance === viewRef.current);
  return createPhone({ sharing: createFakeSharing(captureView) });
}

function findRecord(phone, listName) {
  return phone.server.catalog[listName].find(({ date }) => date === DEFAULT_TODAY);
}

async function shareImage(buttonName, { phone = createSharingPhone(), ...options } = {}) {
  const { app, services } = await launchApp({ phone, ...options });
  await pressControl(buttonName);
  await pressControl('Share image');
  return { app, phone, services, image: phone.sharing.shares[0]?.image };
}

test('acceptance check 11: sharing the verse opens the system share with an image of its text and reference', async () => {
  const { phone, image } = await shareImage('Share verse');

  const { text, reference, translation } = findRecord(phone, 'verses');
  expect(phone.sharing.shares).toHaveLength(1);
  expect(within(image).getByText(text, HIDDEN)).toBeOnTheScreen();
  expect(within(image).getByText(formatCitation(reference, translation), HIDDEN)).toBeOnTheScreen();
});

test('the image is 1080 px wide', async () => {
  const { image } = await shareImage('Share verse');

  expect(StyleSheet.flatten(image.props.style).width * PixelRatio.get()).toBe(1080);
});

test('sharing logs nothing', async () => {
  const { services } = await shareImage('Share devotional', { url: DEVOTIONAL_URL });

  expect(await listLogs(services)).toEqual([]);
});

test('closing the preview shares nothing', async () => {
  const { phone } = await launchApp();
  await pressControl('Share verse');

  await pressControl('Close');

  expect(screen.queryByRole('button', { name: 'Share image' })).toBeNull();
  expect(phone.sharing.shares).toEqual([]);
});

test('an exercise image lists the phases of the pattern', async () => {
  const { image } = await shareImage('Share exercise', { url: '/breathe' });

  const phases = 'Breathe in for 4\nHold for 7\nBreathe out for 8';
  expect(within(image).getByText(phases, HIDDEN)).toBeOnTheScreen();
});

test('a failed capture shows an error in the preview', async () => {
  const sharing = createFakeSharing(() => Promise.reject(new Error('The capture failed.')));

  await shareImage('Share verse', { phone: createPhone({ sharing }) });

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

test('the text of the image ignores the app and system text sizes', async () => {
  async function listTextProps(textScale) {
    const settings = { onboarded: true, textScale };
    const { app, image } = await shareImage('Share devotional', { url: DEVOTIONAL_URL, settings });
    const texts = within(image).getAllByText(/./, HIDDEN);
    const textProps = texts.map(({ props: { style, allowFontScaling } }) => ({
      style,
      allowFontScaling,
    }));
    app.unmount();
    return textProps;
  }

  const defaultProps = await listTextProps(TEXT_SCALES.default);
  const largestProps = await listTextProps(TEXT_SCALES.largest);

  expect(largestProps).toEqual(defaultProps);
  expect(largestProps.every(({ allowFontScaling }) => allowFontScaling === false)).toBe(true);
});

import { timePickerNativeModule } from '../support/timePickerNativeModule';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { timePicker } from '../../src/device/timePicker';
import { advanceTime } from '../support/clock';

const { Picker } = timePicker;
const CHOSEN_DATE = new Date('2001-01-10T11:30:00Z');

function createProps() {
  return {
    value: new Date('2001-01-10T07:00'),
    minimum: new Date('2001-01-10T04:00'),
    maximum: new Date('2001-01-10T11:59'),
    scheme: 'dark',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

async function renderPicker() {
  const props = createProps();
  render(<Picker {...props} />);
  await act(() => advanceTime());
  return props;
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  const getWheel = () => screen.UNSAFE_getByType('RNDateTimePicker');

  test('the wheel is limited to the window', async () => {
    const { minimum, maximum } = await renderPicker();

    expect(getWheel().props).toMatchObject({
      mode: 'time',
      minimumDate: minimum.getTime(),
      maximumDate: maximum.getTime(),
    });
  });

  test('turning the wheel reports the time', async () => {
    const { onChange } = await renderPicker();

    fireEvent(getWheel(), 'change', { nativeEvent: { timestamp: CHOSEN_DATE.getTime() } });

    expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
  });
} else {
  test('OK in the dialog reports the time', async () => {
    timePickerNativeModule.open.mockResolvedValue({
      action: 'timeSetAction',
      timestamp: CHOSEN_DATE.getTime(),
    });

    const { onChange } = await renderPicker();

    expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  test('Cancel in the dialog reports no time', async () => {
    timePickerNativeModule.open.mockResolvedValue({ action: 'dismissedAction' });

    const { onChange, onDismiss } = await renderPicker();

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a render does not reset the open dialog', async () => {
    timePickerNativeModule.open.mockReturnValue(new Promise(() => {}));
    await renderPicker();

    screen.rerender(<Picker {...createProps()} />);

    expect(timePickerNativeModule.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', async () => {
    timePickerNativeModule.open.mockReturnValue(new Promise(() => {}));
    await renderPicker();

    screen.unmount();

    expect(timePickerNativeModule.dismiss).toHaveBeenCalledTimes(1);
  });
}

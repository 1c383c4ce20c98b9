import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 2, 27, 14, 0);
const SELECTED_DATE = new Date(2027, 2, 27, 18, 30);
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = { title: 'Time', value: INITIAL_DATE, onConfirm: jest.fn(), onCancel: jest.fn() };
  renderWithProviders(<DeviceDatePicker mode="time" {...props} />);
  return props;
}

afterEach(() => openDialog.mockClear());

describe('on Android', () => {
  it('confirms the value of the dialog', () => {
    const { onConfirm } = renderPicker('android');

    openDialog.mock.lastCall[0].onValueChange({ nativeEvent: {} }, SELECTED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('cancels when the dialog is dismissed', () => {
    const { onCancel } = renderPicker('android');

    openDialog.mock.lastCall[0].onDismiss();

    expect(onCancel).toHaveBeenCalled();
  });

  it('does not reopen the dialog on a render', () => {
    const props = renderPicker('android');

    screen.rerender(<DeviceDatePicker mode="time" {...props} value={new Date(INITIAL_DATE)} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it('does not confirm while the wheel turns', () => {
    const { onConfirm } = renderPicker('ios');

    fireEvent(screen.getByTestId('date-picker'), 'valueChange', { nativeEvent: {} }, SELECTED_DATE);

    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('confirms the last value on Done', () => {
    const { onConfirm } = renderPicker('ios');
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', { nativeEvent: {} }, SELECTED_DATE);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });
});

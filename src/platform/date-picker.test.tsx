import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const open = jest.mocked(DateTimePickerAndroid.open);
const SELECTED_VALUE = new Date('2027-01-15T19:00:00+01:00');

function createProps() {
  return {
    mode: 'time' as const,
    value: new Date(),
    accessibilityLabel: 'Time',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

function selectValue() {
  if (isAndroid) {
    open.mock.lastCall?.[0].onValueChange?.({} as never, SELECTED_VALUE);
  } else {
    fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, SELECTED_VALUE);
  }
}

beforeEach(() => open.mockClear());

test('reports the selected value to the latest callback', () => {
  const props = createProps();
  render(<DatePicker {...createProps()} />).rerender(<DatePicker {...props} />);

  selectValue();

  expect(props.onChange).toHaveBeenCalledWith(SELECTED_VALUE);
});

test('a selection closes the Android dialog and leaves the iOS wheel open', () => {
  const props = createProps();
  render(<DatePicker {...props} />);

  selectValue();

  expect(props.onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('a render with new callbacks does not reopen the dialog', () => {
  render(<DatePicker {...createProps()} />).rerender(<DatePicker {...createProps()} />);

  expect(open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

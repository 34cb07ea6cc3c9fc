import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { ServicesContext } from '@/core/services';

import { TextDatePicker } from '../../../dev/fakes/memory/date-picker';

import { MultiChoiceField } from './choice-field';
import { DateField } from './date-field';
import { DateTimeField } from './date-time-field';
import { TimeField } from './time-field';

const onChange = jest.fn();

beforeEach(() => onChange.mockClear());

function renderField(field) {
  render(<ServicesContext value={{ DatePicker: TextDatePicker }}>{field}</ServicesContext>);
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const pickValue = (text) => fireEvent.changeText(screen.getByTestId('date-picker'), text);

test('DateField reports a plain date', () => {
  renderField(<DateField label="Born" value="2020-05-01" onChange={onChange} />);

  pressButton('Born, 1 May 2020');
  pickValue('2020-03-29');

  expect(onChange).toHaveBeenCalledWith('2020-03-29');
});

test('an empty DateField stays empty when the picker is only opened', () => {
  renderField(<DateField label="Born" value={null} onChange={onChange} />);

  pressButton('Born, Choose a date');

  expect(onChange).not.toHaveBeenCalled();
});

test('an empty DateField accepts the date that the picker opens with', () => {
  renderField(<DateField label="Born" value={null} onChange={onChange} />);

  pressButton('Born, Choose a date');
  pressButton('Use this date');

  expect(onChange).toHaveBeenCalledWith('2027-01-15');
});

test('an optional DateField can be cleared', () => {
  renderField(<DateField isOptional label="Born" value="2020-05-01" onChange={onChange} />);

  pressButton('Clear Born');

  expect(onChange).toHaveBeenCalledWith(null);
});

test('TimeField reports 02:30 on a day on which that time does not exist', () => {
  jest.setSystemTime(new Date('2027-03-28T12:00:00+02:00'));
  renderField(<TimeField label="Time" value="07:00:00" onChange={onChange} />);

  pressButton('Time, 07:00');
  pickValue('02:30');

  expect(onChange).toHaveBeenCalledWith('02:30');
});

test('DateTimeField keeps the time when the date changes', () => {
  renderField(
    <DateTimeField label="When" value={new Date('2027-01-15T08:00:00+01:00')} onChange={onChange} />,
  );

  pressButton('Date, Today');
  pickValue('2026-07-01');

  expect(onChange).toHaveBeenCalledWith(new Date('2026-07-01T08:00:00+02:00'));
});

test('MultiChoiceField removes a selected option when it is pressed', () => {
  const options = ['Mon', 'Tue'].map((day) => ({ value: day, label: day }));
  renderField(<MultiChoiceField label="Days" options={options} value={['Mon', 'Tue']} onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Mon', checked: true }));

  expect(onChange).toHaveBeenCalledWith(['Tue']);
});

test('an error is announced on iOS, which has no live regions', () => {
  renderField(<TimeField label="Time" value="07:00" error="Choose another time." onChange={onChange} />);

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls).toEqual(Platform.select({ ios: [['Choose another time.', { queue: true }]], android: [] }));
});

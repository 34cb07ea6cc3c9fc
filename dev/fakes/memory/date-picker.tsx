import type { DatePickerProps } from '@/core/services';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { formatPickerValue, parsePickerValue } from './picker-value';

/** Takes `YYYY-MM-DD` or `HH:mm` through `fireEvent.changeText`. */
export function TextDatePicker({ mode, value, accessibilityLabel, onChange }: DatePickerProps): ReactElement {
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={accessibilityLabel}
      value={formatPickerValue(value, mode)}
      onChangeText={(text) => onChange(parsePickerValue(text, mode, value))}
    />
  );
}

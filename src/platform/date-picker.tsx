import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { getRegion } from '@/core/format';
import type { DatePickerProps } from '@/core/services';

function InlineDatePicker({ onChange, onClose: _onClose, ...props }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      display="spinner"
      onValueChange={(_event, value) => onChange(value)}
      style={{ alignSelf: 'center' }}
    />
  );
}

// The library's component reopens the dialog, and resets the selection, whenever a callback prop changes.
function DialogDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps): null {
  const handleDismiss = useEffectEvent(onClose);
  const handleValueChange = useEffectEvent((selectedValue: Date) => {
    onChange(selectedValue);
    onClose();
  });
  const getOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      is24Hour: getRegion().uses24HourClock,
      onValueChange: (_event, selectedValue) => handleValueChange(selectedValue),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const DatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;

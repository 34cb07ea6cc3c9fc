import type { DatePickerProps } from '@/core/services';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { formatPickerValue, parsePickerValue } from '../memory/picker-value';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, onChange, onClose } = props;
  const isDark = useColorScheme() === 'dark';
  const formatLimit = (limit?: Date): string | undefined =>
    limit && mode === 'date' ? formatPickerValue(limit, mode) : undefined;

  return (
    <input
      autoFocus
      required
      type={mode}
      data-testid="date-picker"
      aria-label={accessibilityLabel}
      // Uncontrolled, because a partly typed date is invalid and must stay in the input.
      defaultValue={formatPickerValue(value, mode)}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={({ target }) =>
        target.validity.valid && onChange(parsePickerValue(target.value, mode, value))
      }
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: 52,
        padding: '0 16px',
        border: 'none',
        borderRadius: 14,
        outline: 'none',
        font: '600 17px system-ui, sans-serif',
        colorScheme: isDark ? 'dark' : 'light',
        color: isDark ? '#f2f5ef' : '#1f2823',
        background: isDark ? '#203b2c' : '#e4f0e8',
      }}
    />
  );
}

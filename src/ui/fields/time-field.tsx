import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactElement } from 'react';

import { combineDateAndTime, formatPlainTime, toPlainTime } from '@/core/format';
import { useServices } from '@/core/services';

import { Field, FieldRow, type FieldProps } from './field';
import { ValueButton } from './value-button';

// The picker needs a date. No time zone changes its offset on this one, so every wall-clock time exists.
const REFERENCE_DATE = '2025-01-15';

export interface TimeFieldProps extends FieldProps {
  /** A wall-clock time, `HH:mm` or `HH:mm:ss`. */
  value: string;
  /** Receives `HH:mm`. */
  onChange: (value: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps} isExpanded={isOpen}>
      <FieldRow>
        <ValueButton
          label={fieldProps.label}
          text={formatPlainTime(value)}
          icon={ClockIcon}
          isExpanded={isOpen}
          isInvalid={fieldProps.error !== undefined}
          onPress={() => setIsOpen(!isOpen)}
        />
      </FieldRow>
      {isOpen && (
        <DatePicker
          mode="time"
          value={combineDateAndTime(REFERENCE_DATE, value)}
          accessibilityLabel={fieldProps.label}
          onChange={(date) => onChange(toPlainTime(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

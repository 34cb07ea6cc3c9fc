import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, toDate, toPlainDate, useToday, type PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';

import { Button, IconButton } from '../components';
import { spacing } from '../theme';

import { Field, type FieldProps } from './field';
import { ValueButton } from './value-button';

export interface DateFieldProps extends FieldProps {
  value: PlainDate | null;
  /** Receives null only when `isOptional` is set, which adds a button to clear the field. */
  onChange: (value: PlainDate | null) => void;
  minimumDate?: PlainDate;
  maximumDate?: PlainDate;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const pickerDate = value ?? (minimumDate !== undefined && minimumDate > today ? minimumDate : today);

  function closeWithValue(nextValue: PlainDate | null): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <Field {...fieldProps} isExpanded={isOpen}>
      <View style={styles.row}>
        <ValueButton
          label={fieldProps.label}
          text={value === null ? (placeholder ?? t('chooseDate')) : formatDate(value)}
          icon={CalendarBlankIcon}
          isPlaceholder={value === null}
          isExpanded={isOpen}
          isInvalid={fieldProps.error !== undefined}
          onPress={() => setIsOpen(!isOpen)}
        />
        {fieldProps.isOptional && value !== null && (
          <IconButton
            icon={XIcon}
            accessibilityLabel={t('clearField', { label: fieldProps.label })}
            onPress={() => closeWithValue(null)}
          />
        )}
      </View>
      {isOpen && (
        <DatePicker
          mode="date"
          value={toDate(pickerDate)}
          minimumDate={minimumDate === undefined ? undefined : toDate(minimumDate)}
          maximumDate={maximumDate === undefined ? undefined : toDate(maximumDate)}
          accessibilityLabel={fieldProps.label}
          onChange={(date) => onChange(toPlainDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
      {/* An inline picker reports no change for the date that it opens with. */}
      {isOpen && value === null && (
        <Button
          variant="plain"
          size="small"
          label={t('useDate')}
          onPress={() => closeWithValue(pickerDate)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm } });

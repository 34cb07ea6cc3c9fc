import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactElement } from 'react';

import { combineDateAndTime, formatDay, formatTime, toPlainDate, toPlainTime, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useServices, type DatePickerProps } from '@/core/services';

import { useIsLargeText } from '../theme';

import { Field, FieldRow, type FieldProps } from './field';
import { ValueButton } from './value-button';

type PickerMode = DatePickerProps['mode'];

export interface DateTimeFieldProps extends FieldProps {
  value: Date;
  onChange: (value: Date) => void;
  /** By default the picker offers no day after today, as a log entry requires. */
  allowsFuture?: boolean;
}

export function DateTimeField({
  value,
  onChange,
  allowsFuture = false,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { DatePicker } = useServices();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);

  function getButtonState(mode: PickerMode): {
    isExpanded: boolean;
    isInvalid: boolean;
    onPress: () => void;
  } {
    return {
      isExpanded: openMode === mode,
      isInvalid: fieldProps.error !== undefined,
      onPress: () => setOpenMode(openMode === mode ? null : mode),
    };
  }

  function handlePickerChange(picked: Date): void {
    const [dateSource, timeSource] = openMode === 'date' ? [picked, value] : [value, picked];
    onChange(combineDateAndTime(toPlainDate(dateSource), toPlainTime(timeSource)));
  }

  const dateButton = (
    <ValueButton
      label={t('date')}
      text={formatDay(value, today)}
      icon={CalendarBlankIcon}
      {...getButtonState('date')}
    />
  );
  const timeButton = (
    <ValueButton label={t('time')} text={formatTime(value)} icon={ClockIcon} {...getButtonState('time')} />
  );
  return (
    <Field {...fieldProps} isExpanded={openMode !== null}>
      <FieldRow>
        {dateButton}
        {!isLargeText && timeButton}
      </FieldRow>
      {isLargeText && <FieldRow>{timeButton}</FieldRow>}
      {openMode && (
        <DatePicker
          key={openMode}
          mode={openMode}
          value={value}
          maximumDate={
            openMode === 'date' && !allowsFuture ? combineDateAndTime(today, '23:59:59') : undefined
          }
          accessibilityLabel={t(openMode)}
          onChange={handlePickerChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}

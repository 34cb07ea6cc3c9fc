import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { addDays, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { Chip, ChipGroup, DateField, FormDateField, spacing } from '@/ui';

import { DUE_PRESETS, findDuePreset, type Vaccination } from './vaccinations';

type DateValues = Pick<Vaccination, 'given_on' | 'due_on'>;

/** The `given_on` and `due_on` fields of the surrounding form. A selected preset follows `given_on`. */
export function VaccinationDates(): ReactElement {
  const { t } = useTranslation('health');
  const today = useToday();
  const { field: givenOn, fieldState } = useController<DateValues, 'given_on'>({ name: 'given_on' });
  const { field: dueOn } = useController<DateValues, 'due_on'>({ name: 'due_on' });
  const selectedPreset = findDuePreset(givenOn.value, dueOn.value);

  function changeGivenOn(date: string | null): void {
    givenOn.onChange(date);
    if (date && selectedPreset) {
      dueOn.onChange(selectedPreset.getDueDate(date));
    }
  }

  return (
    <>
      <DateField
        label={t('vaccines.givenOn')}
        value={givenOn.value}
        maximumDate={today}
        error={fieldState.error?.message}
        onChange={changeGivenOn}
      />
      <View style={styles.dueDate}>
        <FormDateField
          name="due_on"
          label={t('vaccines.dueOn')}
          minimumDate={addDays(givenOn.value, 1)}
          isOptional
        />
        <ChipGroup isScrollable role="radiogroup" aria-label={t('vaccines.interval')}>
          {DUE_PRESETS.map((preset) => (
            <Chip
              key={preset.key}
              role="radio"
              label={t(`vaccines.presets.${preset.key}`)}
              isSelected={preset === selectedPreset}
              onPress={() => dueOn.onChange(preset.getDueDate(givenOn.value))}
            />
          ))}
        </ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ dueDate: { gap: spacing.sm } });

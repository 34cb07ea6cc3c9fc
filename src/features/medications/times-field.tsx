import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getDeviceTimeZone } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDog } from '@/core/sync';
import { Button, Field, FieldRow, FormTimeField, IconButton, sizes } from '@/ui';

import { MAX_TIME_COUNT, suggestNextTime, type MedicationFormValues } from './medication-form';

export function TimesField({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation(['medications', 'routines']);
  const dog = useDog(dogId);
  const { control, getValues } = useFormContext<MedicationFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'times' });
  const isAway = dog !== undefined && dog.time_zone !== getDeviceTimeZone();

  function addTime(): void {
    append({ time: suggestNextTime(getValues('times').map(({ time }) => time)) }, { shouldFocus: false });
  }

  return (
    <Field
      label={t('form.times')}
      hint={isAway ? t('routines:form.homeTimeHint', { name: dog.name }) : undefined}
    >
      {fields.map(({ id }, index) => (
        <FieldRow key={id}>
          <FormTimeField
            control={control}
            name={`times.${index}.time`}
            label={t('form.time', { number: index + 1 })}
            isLabelHidden
            style={styles.time}
          />
          {fields.length > 1 && (
            <View style={styles.removeButton}>
              <IconButton
                icon={XIcon}
                accessibilityLabel={t('form.removeTime', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </FieldRow>
      ))}
      {fields.length < MAX_TIME_COUNT && (
        <Button
          variant="secondary"
          size="small"
          icon={PlusIcon}
          label={t('form.addTime')}
          onPress={addTime}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1 },
  removeButton: { height: sizes.field, justifyContent: 'center' },
});

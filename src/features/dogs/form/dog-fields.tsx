import { GenderFemaleIcon } from 'phosphor-react-native/src/icons/GenderFemale';
import { GenderMaleIcon } from 'phosphor-react-native/src/icons/GenderMale';
import { useState, type ReactElement } from 'react';

import { getDeviceTimeZone, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import {
  FormChoiceField,
  FormDateField,
  FormPickerField,
  FormSwitchField,
  FormTextField,
  Section,
  type Form,
} from '@/ui';

import type { DogFormInput, DogFormValues } from './dog-form-schema';
import { TextListField } from './text-list-field';
import { getTimeZoneOptions } from './time-zones';

export function DogFields({ form }: { form: Form<DogFormInput, DogFormValues> }): ReactElement {
  const { t } = useTranslation('dogs');
  const today = useToday();
  const { control } = form;
  const [timeZoneOptions] = useState(() =>
    getTimeZoneOptions([form.getValues('time_zone'), getDeviceTimeZone()]),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChoiceField
        control={control}
        name="sex"
        label={t('form.sex')}
        isStretched
        options={[
          { value: 'male', label: t('sex.male'), icon: GenderMaleIcon },
          { value: 'female', label: t('sex.female'), icon: GenderFemaleIcon },
        ]}
      />
      <FormSwitchField control={control} name="neutered" label={t('form.neutered')} />
      <FormTextField
        control={control}
        name="breed"
        label={t('form.breed')}
        isOptional
        autoCapitalize="words"
      />
      <FormDateField
        control={control}
        name="birth_date"
        label={t('form.birthDate')}
        isOptional
        maximumDate={today}
      />

      <Section title={t('form.everydaySection')}>
        <FormTextField
          control={control}
          name="daily_activity_goal_min"
          label={t('form.goal')}
          suffix={t('form.goalUnit')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormPickerField
          control={control}
          name="time_zone"
          label={t('form.timeZone')}
          hint={t('form.timeZoneHint')}
          options={timeZoneOptions}
        />
      </Section>

      <Section title={t('form.passSection')} detail={t('form.optionalSection')}>
        <FormTextField
          control={control}
          name="chip_number"
          label={t('form.chipNumber')}
          hint={t('form.chipNumberHint')}
          inputMode="numeric"
        />
        <TextListField name="allergies" tone="danger" />
        <TextListField name="conditions" tone="appointment" />
        <FormTextField
          control={control}
          name="emergency_contact"
          label={t('form.emergencyContact')}
          placeholder={t('form.emergencyContactPlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Section>
    </>
  );
}

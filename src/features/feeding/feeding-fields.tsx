import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { useAllDogs } from '@/core/sync';
import {
  ChoiceField,
  FormChoiceField,
  FormDateTimeField,
  FormTextField,
  spacing,
  Text,
  useScaledWidth,
  type Form,
} from '@/ui';

import { FEEDING_KINDS, FEEDING_UNITS, type FeedingFormInput, type FeedingFormValues } from './feeding-form';
import { FEEDING_ICONS } from './feeding-icons';
import type { FeedingKind } from './feedings';

export type FeedingForm = Form<FeedingFormInput, FeedingFormValues>;

export function KindField(props: {
  value: FeedingKind;
  onChange: (kind: FeedingKind) => void;
}): ReactElement {
  const { t } = useTranslation('feeding');
  const isNarrow = useScaledWidth() < 360;
  const options = FEEDING_KINDS.map((kind) => ({
    value: kind,
    label: t(`kinds.${kind}`),
    icon: isNarrow ? undefined : FEEDING_ICONS[kind].icon,
  }));
  return <ChoiceField isLabelHidden isStretched label={t('fields.kind')} options={options} {...props} />;
}

/** Food, an amount for each dog, unit and time. */
export function FeedingFields({ form: { control } }: { form: FeedingForm }): ReactElement {
  const { t } = useTranslation('feeding');
  const dogs = useAllDogs();
  const [kind, portions] = useWatch({ control, name: ['kind', 'portions'] });
  const { errors } = useFormState({ control });
  const hasUnitsBelow = portions.length > 1 || errors.portions !== undefined;

  function getAmountLabel(dogId: string): string {
    const name = dogs.find(({ id }) => id === dogId)?.name;
    return name && portions.length > 1 ? t('fields.amountFor', { name }) : t('fields.amount');
  }

  return (
    <>
      {kind !== 'water' && (
        <FormTextField
          control={control}
          name="label"
          label={t('fields.food')}
          placeholder={t(`foodPlaceholders.${kind}`)}
        />
      )}
      <View style={styles.amounts}>
        {portions.map(({ dogId }, index) => (
          <FormTextField
            key={`${index}/${dogId}`}
            control={control}
            name={`portions.${index}.amount`}
            label={getAmountLabel(dogId)}
            inputMode="decimal"
            selectTextOnFocus
            style={hasUnitsBelow ? styles.wideAmount : styles.amount}
          />
        ))}
        <FormChoiceField
          control={control}
          name="unit"
          label={t('fields.unit')}
          isLabelHidden
          options={FEEDING_UNITS.map((unit) => ({ value: unit, label: t(`units.${unit}`) }))}
          style={styles.units}
        />
        {kind === 'meal' && (
          <Text variant="caption" color="muted" style={styles.hint}>
            {t('refusedHint')}
          </Text>
        )}
      </View>
      <FormDateTimeField control={control} name="at" label={t('fields.time')} />
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  amount: { flexGrow: 1, flexBasis: 80 },
  wideAmount: { flexGrow: 1, flexBasis: '48%' },
  hint: { width: '100%' },
  units: { alignSelf: 'flex-end', maxWidth: '100%', paddingVertical: spacing.sm },
});

import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { Chip, ChipGroup, IconButton, spacing, TextField, type Tone } from '@/ui';

import type { DogFormInput } from './dog-form-schema';
import { mergeDraft } from './text-list';

interface TextListFieldProps {
  name: 'allergies' | 'conditions';
  tone: Tone;
}

export function TextListField({ name, tone }: TextListFieldProps): ReactElement {
  const { t } = useTranslation('dogs');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<DogFormInput, typeof name>({ name });
  const label = t(`form.${name}`);
  const addDraft = (): void => onChange({ items: mergeDraft(value), draft: '' });

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={label}
        placeholder={t(`form.${name}Placeholder`)}
        error={fieldState.error?.message}
        value={value.draft}
        submitBehavior="submit"
        onChangeText={(draft) => onChange({ ...value, draft })}
        onSubmitEditing={addDraft}
        trailing={
          value.draft.trim() !== '' && (
            <View style={styles.addButton}>
              <IconButton
                icon={PlusIcon}
                tone="primary"
                accessibilityLabel={t('form.addItem', { list: label })}
                onPress={addDraft}
              />
            </View>
          )
        }
      />
      {value.items.length > 0 && (
        <ChipGroup>
          {value.items.map((item) => (
            <Chip
              key={item}
              isSelected
              tone={tone}
              label={item}
              trailingIcon={XIcon}
              accessibilityLabel={t('form.removeItem', { item })}
              onPress={() => onChange({ ...value, items: value.items.filter((other) => other !== item) })}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm }, addButton: { marginRight: -10 } });

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { Chip, ChipGroup, FormTextField, spacing } from '@/ui';

import { filterSuggestions } from './common-names';

const MAX_SUGGESTION_COUNT = 20;

interface SuggestionFieldProps {
  /** A text field of the surrounding form. */
  name: string;
  label: string;
  suggestions: readonly string[];
}

export function SuggestionField({ name, label, suggestions }: SuggestionFieldProps): ReactElement {
  const { t } = useTranslation('health');
  const { field } = useController<Record<string, string>>({ name });
  const matches = filterSuggestions(suggestions, field.value).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View style={styles.field}>
      <FormTextField name={name} label={label} />
      {matches.length > 0 && (
        <ChipGroup isScrollable role="group" aria-label={t('suggestions')}>
          {matches.map((match) => (
            <Chip key={match} label={match} onPress={() => field.onChange(match)} />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });

import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { RowGroup, Section, spacing, SwitchRow, TimeField } from '@/ui';

import type { QuietHours } from './quiet-hours';

interface QuietHoursSectionProps {
  quietHours: QuietHours;
  onChange: (changes: Partial<QuietHours>) => void;
}

export function QuietHoursSection({ quietHours, onChange }: QuietHoursSectionProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { isEnabled, start, end, isMedicationExempt } = quietHours;
  return (
    <Section title={t('quietHours.title')}>
      <RowGroup>
        <SwitchRow
          icon={MoonIcon}
          tone="other"
          label={t('quietHours.isEnabled')}
          hint={t('quietHours.isEnabledHint')}
          value={isEnabled}
          onChange={(value) => onChange({ isEnabled: value })}
        />
        {isEnabled && (
          <View style={styles.times}>
            <TimeField
              label={t('quietHours.start')}
              value={start}
              onChange={(value) => onChange({ start: value })}
            />
            <TimeField
              label={t('quietHours.end')}
              value={end}
              error={start === end ? t('quietHours.emptyRange') : undefined}
              onChange={(value) => onChange({ end: value })}
            />
          </View>
        )}
        {isEnabled && (
          <SwitchRow
            icon={PillIcon}
            tone="medication"
            label={t('quietHours.isMedicationExempt')}
            value={isMedicationExempt}
            onChange={(value) => onChange({ isMedicationExempt: value })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ times: { gap: spacing.md, padding: 14 } });

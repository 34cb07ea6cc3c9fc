import { ThermometerHotIcon } from 'phosphor-react-native/src/icons/ThermometerHot';
import { useMemo, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useRecords } from '@/core/sync';
import { EmptyState, GroupedList } from '@/ui';

import { groupByPeriod, sortNewestFirst } from '../records/sections';

import { SymptomRow } from './symptom-row';

export function SymptomsTab({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('health');
  const symptoms = useRecords('symptoms', dogId);
  const sections = useMemo(() => {
    const sortedSymptoms = sortNewestFirst(symptoms, ({ at }) => at);
    return groupByPeriod(sortedSymptoms, 'month', ({ at }) => at);
  }, [symptoms]);
  return (
    <GroupedList
      sections={sections}
      renderRow={(symptom) => <SymptomRow symptom={symptom} variant="history" />}
      ListEmptyComponent={
        <EmptyState
          icon={ThermometerHotIcon}
          tone="prevention"
          title={t('symptoms.emptyTitle')}
          message={t('symptoms.emptyMessage')}
        />
      }
    />
  );
}

import { router } from 'expo-router';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { useMemo, useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useRecords } from '@/core/sync';
import { Row, RowGroup, Section } from '@/ui';

import { WeightSheet } from './weight-sheet';
import { WeightSummary } from './weight-summary';
import { selectRecentWeights, sortWeights } from './weights';

const MONTH_COUNT = 6;

/** The Dashboard's weight section, with its header. */
export function WeightCard({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('health');
  const weights = useRecords('weights', dogId);
  const recentWeights = useMemo(() => selectRecentWeights(sortWeights(weights), MONTH_COUNT), [weights]);
  const [isAdding, setIsAdding] = useState(false);
  const historyAction = {
    label: t('weight.history'),
    accessibilityLabel: t('weight.historyLabel'),
    onPress: () => router.push(`/dogs/${dogId}/health?tab=weight`),
  };
  return (
    <Section title={t('tabs.weight')} action={weights.length > 0 ? historyAction : undefined}>
      {weights.length > 0 ? (
        <WeightSummary weights={recentWeights} chartHeight={112} />
      ) : (
        <RowGroup>
          <Row
            icon={ScalesIcon}
            title={t('weight.add')}
            subtitle={t('weight.emptyTitle')}
            onPress={() => setIsAdding(true)}
          />
        </RowGroup>
      )}
      {isAdding && <WeightSheet dogId={dogId} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { EmptyState, IconButton, Row, RowGroup, Sheet } from '@/ui';

import type { Challenge } from './challenge-state';
import { getChallengeTitle, METRIC_SYMBOLS } from './challenge-text';
import { useChallengeActions, useChallenges } from './use-challenges';

export function ChallengePickerSheet({
  dogId,
  onClose,
}: {
  dogId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('achievements');
  const { available } = useChallenges(dogId);
  const { startChallenge } = useChallengeActions(dogId);
  const emptyKey = available ? 'allRunning' : 'notSynced';

  function pickChallenge(challenge: Challenge): void {
    onClose();
    startChallenge(challenge);
  }

  return (
    <Sheet title={t('challenges.add')} onClose={onClose}>
      {available?.length ? (
        <RowGroup>
          {available.map((challenge) => (
            <Row
              key={challenge.code}
              {...METRIC_SYMBOLS[challenge.metric]}
              title={getChallengeTitle(challenge)}
              subtitle={t('challenges.period', { periodDays: challenge.period_days })}
              trailing={
                <IconButton
                  icon={PlusIcon}
                  tone="primary"
                  accessibilityLabel={t('challenges.startNamed', { title: getChallengeTitle(challenge) })}
                  onPress={() => pickChallenge(challenge)}
                />
              }
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon={TrophyIcon}
          title={t(`challenges.${emptyKey}.title`)}
          message={t(`challenges.${emptyKey}.message`)}
        />
      )}
    </Sheet>
  );
}

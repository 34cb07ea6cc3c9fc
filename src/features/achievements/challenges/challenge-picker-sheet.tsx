import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { EmptyState, PressableScale, Row, RowGroup, Sheet, useTheme } from '@/ui';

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
  const { colors } = useTheme();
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
            <PressableScale
              key={challenge.code}
              aria-label={t('challenges.startNamed', { title: getChallengeTitle(challenge) })}
              onPress={() => pickChallenge(challenge)}
            >
              <Row
                {...METRIC_SYMBOLS[challenge.metric]}
                title={getChallengeTitle(challenge)}
                subtitle={t(`challenges.summaries.${challenge.metric}`, {
                  periodDays: challenge.period_days,
                })}
                trailing={<PlusIcon color={colors.primary} size={20} weight="bold" />}
              />
            </PressableScale>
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

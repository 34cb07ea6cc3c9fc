import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useState, type ReactElement } from 'react';

import { formatDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { Button, PressableScale, requestConfirmation, RowGroup, Sheet, Text } from '@/ui';

import { ChallengeProgress } from './challenge-progress';
import { isOpen, type ChallengeState } from './challenge-state';
import { describeChallengeRule, describeChallengeState, getChallengeTitle } from './challenge-text';
import { useChallengeActions } from './use-challenges';

export function ChallengeRow({ state }: { state: ChallengeState }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PressableScale
        aria-label={`${getChallengeTitle(state.attempt)}, ${describeChallengeState(state)}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <ChallengeProgress state={state} />
      </PressableScale>
      {isSheetOpen && <ChallengeSheet state={state} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function ChallengeSheet({ state, onClose }: { state: ChallengeState; onClose: () => void }): ReactElement {
  const { t } = useTranslation('achievements');
  const { attempt } = state;
  const { startChallenge, abandonChallenge } = useChallengeActions(attempt.dog_id);

  async function confirmAbandon(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('challenges.confirmAbandon.title'),
      message: t('challenges.confirmAbandon.message'),
      confirmLabel: t('challenges.abandon'),
      cancelLabel: t('challenges.confirmAbandon.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      abandonChallenge(attempt);
    }
  }

  function repeatChallenge(): void {
    onClose();
    startChallenge(attempt);
  }

  const footer = isOpen(state) ? (
    <Button variant="danger" label={t('challenges.abandon')} onPress={() => void confirmAbandon()} />
  ) : (
    <Button icon={ArrowClockwiseIcon} label={t('challenges.repeat')} onPress={repeatChallenge} />
  );
  return (
    <Sheet title={t('challenges.single')} footer={footer} onClose={onClose}>
      <RowGroup>
        <ChallengeProgress state={state} />
      </RowGroup>
      <Text>{describeChallengeRule(attempt)}</Text>
      <Text variant="caption" color="muted">
        {t('challenges.startedOn', { date: formatDate(attempt.started_at, 'long') })}
      </Text>
    </Sheet>
  );
}

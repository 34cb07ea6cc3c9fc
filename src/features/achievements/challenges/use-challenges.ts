import { addDays, toDate, useNow, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { createId } from '@/core/id';
import { buildCreateWrite, buildDeleteWrite, useRecords, type WriteInput } from '@/core/sync';
import { useActivitySummary, useRunningStreak } from '@/features/activity';
import { useUndoableWrites } from '@/features/sync-status';

import {
  isOpen,
  selectChallengeStates,
  type Attempt,
  type Challenge,
  type ChallengeState,
} from './challenge-state';
import { getChallengeTitle } from './challenge-text';

export interface Challenges {
  /** Attempts whose period has not ended, completed ones included. */
  current: ChallengeState[];
  /** Newest first. */
  earlier: ChallengeState[];
  /** The challenges that can be started; undefined until the dog has synced. */
  available: Challenge[] | undefined;
}

export function useChallenges(dogId: string): Challenges {
  const attempts = useRecords('challenges', dogId);
  const summary = useActivitySummary(dogId);
  const states = selectChallengeStates(attempts, { now: useNow(), streak: useRunningStreak(dogId) });
  const openCodes = states.filter(isOpen).map(({ attempt }) => attempt.code);
  return {
    current: states.filter(({ daysLeft }) => daysLeft > 0),
    earlier: states.filter(({ daysLeft }) => daysLeft === 0).reverse(),
    available: summary?.available_challenges.filter(({ code }) => !openCodes.includes(code)),
  };
}

export interface ChallengeActions {
  startChallenge: (challenge: Challenge) => void;
  abandonChallenge: (attempt: Attempt) => void;
}

export function useChallengeActions(dogId: string): ChallengeActions {
  const { t } = useTranslation('achievements');
  const today = useToday();
  const runUndoableWrites = useUndoableWrites();

  function startChallenge({ code, metric, target, period_days }: Challenge): void {
    const body = { id: createId(), code, started_at: new Date().toISOString() };
    // The server replaces the period with the one in the dog's time zone, and measures the value.
    const record: Attempt = {
      ...body,
      dog_id: dogId,
      metric,
      target,
      period_days,
      period_start_at: toDate(today).toISOString(),
      period_end_at: toDate(addDays(today, period_days)).toISOString(),
      value: 0,
      completed_at: null,
    };
    void runUndoableWrites({
      writes: [
        buildCreateWrite({ collection: 'challenges', record, body, label: getChallengeTitle(record) }),
      ],
      message: t('challenges.started'),
      buildUndoWrites: () => [buildAbandonWrite(record)],
    });
  }

  function abandonChallenge(record: Attempt): void {
    void runUndoableWrites({
      writes: [buildAbandonWrite(record)],
      message: t('challenges.abandoned'),
    });
  }

  return { startChallenge, abandonChallenge };
}

function buildAbandonWrite(record: Attempt): WriteInput {
  return buildDeleteWrite({ collection: 'challenges', record, label: getChallengeTitle(record) });
}

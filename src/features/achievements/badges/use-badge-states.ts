import { compareInstants } from '@/core/format';
import { useRecords } from '@/core/sync';
import { useActivitySummary } from '@/features/activity';

import { BADGE_CODES, type BadgeCode } from './badge-symbols';

export interface BadgeState {
  code: BadgeCode;
  /** Null while the badge is locked. */
  earnedAt: string | null;
  /** Only for a badge that a running total earns. */
  milestone: { value: number; target: number } | undefined;
}

/** The earned badges, newest first, and then the locked ones. */
export function useBadgeStates(dogId: string): BadgeState[] {
  const badges = useRecords('badges', dogId);
  const summary = useActivitySummary(dogId);
  const states = BADGE_CODES.map((code) => ({
    code,
    earnedAt: badges.find((badge) => badge.code === code)?.earned_at ?? null,
    milestone: summary?.milestones.find((milestone) => milestone.code === code),
  }));
  const earnedStates = states
    .flatMap(({ earnedAt, ...state }) => (earnedAt === null ? [] : [{ ...state, earnedAt }]))
    .sort((first, second) => compareInstants(first.earnedAt, second.earnedAt))
    .reverse();
  return [...earnedStates, ...states.filter(({ earnedAt }) => earnedAt === null)];
}

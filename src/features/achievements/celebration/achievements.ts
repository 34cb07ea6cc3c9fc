import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';

import { getTranslator } from '@/core/i18n';

import { BADGE_CODES, BADGE_SYMBOLS, type Badge } from '../badges/badge-symbols';
import type { Attempt } from '../challenges/challenge-state';
import { getChallengeTitle, METRIC_SYMBOLS } from '../challenges/challenge-text';
import type { MedalSymbol } from '../medal';

/** A badge that a dog earned, or a challenge that it completed. */
export interface Achievement {
  /** The id of the badge or the attempt. */
  id: string;
  dogId: string;
  kind: 'badge' | 'challenge';
  code: string;
  name: string;
  symbol: MedalSymbol;
}

/** Challenges come first, since completing one can earn a badge. */
export function listAchievements(attempts: readonly Attempt[], badges: readonly Badge[]): Achievement[] {
  return [
    ...attempts.filter((attempt) => attempt.completed_at !== null).map(convertAttempt),
    ...badges.filter((badge) => BADGE_CODES.includes(badge.code)).map(convertBadge),
  ];
}

function convertAttempt(attempt: Attempt): Achievement {
  const { id, dog_id: dogId, code, metric } = attempt;
  const symbol = { icon: TrophyIcon, tone: METRIC_SYMBOLS[metric].tone };
  return { id, dogId, kind: 'challenge', code, name: getChallengeTitle(attempt), symbol };
}

function convertBadge({ id, dog_id: dogId, code }: Badge): Achievement {
  const name = getTranslator('achievements')(`badgeTexts.${code}.name`);
  return { id, dogId, kind: 'badge', code, name, symbol: BADGE_SYMBOLS[code] };
}

import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';

import { formatNumber, joinDetails } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import type { Icon, Tone } from '@/ui';

import type { Challenge, ChallengeState } from './challenge-state';

export const METRIC_SYMBOLS: Record<Challenge['metric'], { icon: Icon; tone: Tone }> = {
  walk_minutes: { icon: TimerIcon, tone: 'activity' },
  walks_count: { icon: PersonSimpleWalkIcon, tone: 'appointment' },
  streak_days: { icon: FireIcon, tone: 'feeding' },
};

export function getChallengeTitle({ metric, target }: Challenge): string {
  return getTranslator('achievements')(`challenges.titles.${metric}`, { target: formatNumber(target) });
}

export function describeChallengeRule({ metric, target, period_days }: Challenge): string {
  return getTranslator('achievements')(`challenges.rules.${metric}`, {
    target: formatNumber(target),
    periodDays: period_days,
  });
}

/** "258 / 300 · 2 days left" */
export function describeChallengeState({ attempt, status, value, daysLeft }: ChallengeState): string {
  const t = getTranslator('achievements');
  const progress = t('challenges.progress', {
    value: formatNumber(value),
    target: formatNumber(attempt.target),
  });
  return {
    upcoming: t('challenges.startsTomorrow'),
    running: joinDetails([progress, t('challenges.daysLeft', { count: daysLeft })]),
    completed: t('challenges.completed'),
    expired: joinDetails([progress, t('challenges.expired')]),
  }[status];
}

import { addDays, addMonths, combineDateAndTime } from '@/core/format';
import type { Dog } from '@/core/sync';

import {
  buildActivitySummary,
  buildBadge,
  buildChallenge,
  buildStreak,
  buildWalk,
} from '../activity-builders';
import { ANNA, BEN } from '../builders';
import { buildSymptom, buildVaccination, buildVetVisit, buildWeight } from '../health-builders';
import type { RecordSet } from '../record-table';

const WALK_MINUTES_BY_DAYS_AGO = [55, 48, 70, 30, 62, 45, 50, 35, 80, 46, 52, 40];
const MONTHLY_WEIGHT_RATIOS = [1, 1.01, 1.02, 1.03, 1.05, 1.04];

function getInstant(daysAgo: number, time: string): string {
  return combineDateAndTime(addDays(new Date(), -daysAgo), time).toISOString();
}

export function buildActivityRecords({ id: dog_id }: Dog): RecordSet {
  return {
    activities: WALK_MINUTES_BY_DAYS_AGO.map((minutes, index) =>
      buildWalk({
        dog_id,
        user_id: (index % 2 ? ANNA : BEN).id,
        start_at: getInstant(index + 1, '07:10'),
        duration_min: minutes,
        distance_km: Math.round(minutes * 0.75) / 10,
      }),
    ),
    activity_summaries: [
      buildActivitySummary({
        dog_id,
        latest_streaks: [buildStreak(3, addDays(new Date(), -1))],
        longest_streak_days: 3,
      }),
    ],
    challenges: [buildChallenge({ dog_id, started_at: getInstant(3, '07:00'), value: 173 })],
    // The app announces a badge whose id it has not seen, so the ids must be the same after a reload.
    badges: [
      buildBadge({ id: `${dog_id}/1`, dog_id, code: 'first_walk', earned_at: getInstant(12, '08:00') }),
      buildBadge({ id: `${dog_id}/2`, dog_id, code: 'streak_3', earned_at: getInstant(5, '08:00') }),
    ],
  };
}

export function buildHealthRecords({ id: dog_id }: Dog, kg: number): RecordSet {
  const today = new Date();
  return {
    weights: MONTHLY_WEIGHT_RATIOS.map((ratio, monthsAgo) =>
      buildWeight({ dog_id, on: addMonths(today, -monthsAgo), kg: Math.round(kg * ratio * 10) / 10 }),
    ),
    vaccinations: [
      buildVaccination({ dog_id, given_on: addMonths(today, -10), due_on: addMonths(today, 26) }),
    ],
    vet_visits: [buildVetVisit({ dog_id, at: getInstant(20, '10:30') })],
    symptoms: [buildSymptom({ dog_id, at: getInstant(22, '19:00') })],
  };
}

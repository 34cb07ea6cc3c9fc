import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';

import { formatDuration, joinDetails, MINUTE_MS } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import { createId } from '@/core/id';
import type { RecordOf } from '@/core/sync';
import type { Icon } from '@/ui';

export type Activity = RecordOf<'activities'>;
export type ActivityKind = Activity['kind'];
export type ActivityPeriod = Pick<Activity, 'dog_id' | 'start_at' | 'duration_min'>;

export const ACTIVITY_KINDS = ['walk', 'training', 'outing'] as const;
export const ACTIVITY_ICONS: Record<ActivityKind, Icon> = {
  walk: PersonSimpleWalkIcon,
  training: GraduationCapIcon,
  outing: MountainsIcon,
};

// The server's limits, so that a form reports them at the field while offline too.
export const MAX_DURATION_MIN = 24 * 60;
export const MIN_DISTANCE_KM = 0.01;
export const MAX_DISTANCE_KM = 200;
const MAX_SPEED_KMH = 40;

export function isPossibleSpeed(distanceKm: number, durationMin: number): boolean {
  return distanceKm * 60 <= MAX_SPEED_KMH * durationMin;
}

/** Rounds to whole minutes, and to at least 1. Instants are subtracted, so a clock change has no effect. */
export function getDurationMin(startAt: Date, endAt: Date): number {
  return Math.max(1, Math.round((endAt.getTime() - startAt.getTime()) / MINUTE_MS));
}

export function getEndMs({ start_at, duration_min }: ActivityPeriod): number {
  return Date.parse(start_at) + duration_min * MINUTE_MS;
}

/** An activity of the same dog that shares some time with `period`. */
export function findOverlap(activities: readonly Activity[], period: ActivityPeriod): Activity | undefined {
  return activities.find(
    (activity) =>
      activity.dog_id === period.dog_id &&
      Date.parse(period.start_at) < getEndMs(activity) &&
      Date.parse(activity.start_at) < getEndMs(period),
  );
}

export function sumMinutes(activities: readonly Activity[]): number {
  return activities.reduce((total, activity) => total + activity.duration_min, 0);
}

/** "Walk · 30 min" */
export function describeActivity({ kind, duration_min }: Activity): string {
  return joinDetails([getTranslator('activity')(`kinds.${kind}`), formatDuration(duration_min)]);
}

/** The note without the `[health:<id>]` suffix of an imported activity. */
export function getNoteText({ note, health_sample_id }: Activity): string {
  return (health_sample_id ? note?.replace(formatSampleSuffix(health_sample_id), '').trim() : note) ?? '';
}

export function buildNote(text: string, sampleId: string | null): string | null {
  return (sampleId ? `${text} ${formatSampleSuffix(sampleId)}`.trim() : text) || null;
}

function formatSampleSuffix(sampleId: string): string {
  return `[health:${sampleId}]`;
}

type RequiredField = 'dog_id' | 'user_id' | 'start_at' | 'duration_min' | 'source';

export function buildActivity(fields: Pick<Activity, RequiredField> & Partial<Activity>): Activity {
  return { id: createId(), kind: 'walk', distance_km: null, note: null, health_sample_id: null, ...fields };
}

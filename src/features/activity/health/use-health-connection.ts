import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { addDays, toDate, useToday, type PlainDate } from '@/core/format';
import { HealthPermissionError, useServices, type DailySteps, type Workout } from '@/core/services';
import { usePreference, type Preference } from '@/core/sync';

import { getWeekRange } from '../week/use-weekly-progress';

// Shorter than the synced window, so that the phone's own records tell which workouts are assigned.
export const WORKOUT_WINDOW_DAYS = 30;

const SAMPLES_QUERY_KEY = 'health-samples';
const IS_CONNECTED: Preference<boolean> = {
  key: 'is-health-connected',
  schema: z.boolean(),
  defaultValue: false,
};

export type HealthStatus = 'loading' | 'unavailable' | 'disconnected' | 'denied' | 'failed' | 'connected';

export interface HealthConnection {
  status: HealthStatus;
  /** The recent workouts. They stay in memory, and leave the phone only as assigned activities. */
  workouts: Workout[];
  connect: () => void;
  disconnect: () => void;
  openSettings: () => void;
}

/**
 * A denied request counts as a connection whose reads fail. Reads repeat when the app returns to the
 * foreground, so a permission that is granted or withdrawn in the system settings takes effect at once.
 */
export function useHealthConnection(): HealthConnection {
  const { healthSource } = useServices();
  const queryClient = useQueryClient();
  const today = useToday();
  const [isConnected, setIsConnected] = usePreference(IS_CONNECTED);
  const availability = useQuery({ queryKey: ['is-health-available'], queryFn: healthSource.isAvailable });
  const workouts = useQuery({
    queryKey: [SAMPLES_QUERY_KEY, 'workouts', today],
    queryFn: () => healthSource.readWorkouts(toDate(addDays(today, -WORKOUT_WINDOW_DAYS)), new Date()),
    enabled: isConnected && availability.data === true,
  });
  const connection = useMutation({
    async mutationFn() {
      if ((await healthSource.requestPermission()) !== 'undetermined') {
        await setIsConnected(true);
        await queryClient.invalidateQueries({ queryKey: [SAMPLES_QUERY_KEY] });
      }
    },
  });

  function getStatus(): HealthStatus {
    if (availability.isPending || connection.isPending) {
      return 'loading';
    }
    if (!availability.data) {
      return 'unavailable';
    }
    if (!isConnected) {
      return connection.isError ? 'failed' : 'disconnected';
    }
    if (workouts.error) {
      return workouts.error instanceof HealthPermissionError ? 'denied' : 'failed';
    }
    return workouts.isPending ? 'loading' : 'connected';
  }

  async function disconnect(): Promise<void> {
    connection.reset();
    await setIsConnected(false);
    queryClient.removeQueries({ queryKey: [SAMPLES_QUERY_KEY] });
  }

  const status = getStatus();
  return {
    status,
    workouts: status === 'connected' ? (workouts.data ?? []) : [],
    connect: () => connection.mutate(),
    disconnect: () => void disconnect(),
    openSettings: () => void healthSource.openSettings(),
  };
}

/** The user's own steps in a week; empty unless the health store is connected and readable. */
export function useDailySteps(weekStart: PlainDate): DailySteps[] {
  const { healthSource } = useServices();
  const [isConnected] = usePreference(IS_CONNECTED);
  const { since, until } = getWeekRange(weekStart);
  const { data, isError } = useQuery({
    queryKey: [SAMPLES_QUERY_KEY, 'steps', weekStart],
    queryFn: () => healthSource.readDailySteps(since, until),
    enabled: isConnected,
  });
  return isConnected && !isError && data ? data : [];
}

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS, toPlainDate, type PlainDate } from './dates';

let currentMinute = new Date(0);

/** The current time, to the minute. Re-renders each minute and when the app returns to the foreground. */
export function useNow(): Date {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

/** Today in the device's zone. Re-renders only when the date changes. */
export function useToday(): PlainDate {
  return useSyncExternalStore(subscribeToClock, () => toPlainDate(new Date()));
}

function getCurrentMinute(): Date {
  const minuteStartMs = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  if (currentMinute.getTime() !== minuteStartMs) {
    currentMinute = new Date(minuteStartMs);
  }
  return currentMinute;
}

function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

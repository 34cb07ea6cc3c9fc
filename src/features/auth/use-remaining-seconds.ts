import { useEffect, useState } from 'react';

/** Counts down to `deadline` by the clock, so that time spent in the mail app counts. */
export function useRemainingSeconds(deadline: number): number {
  const [now, setNow] = useState(Date.now);
  const isRunning = now < deadline;
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return Math.max(Math.ceil((deadline - now) / 1000), 0);
}

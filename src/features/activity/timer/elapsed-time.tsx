import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { padTwoDigits } from '@/core/format';
import { brandColors, Text, type TextProps } from '@/ui';

const SECOND_MS = 1000;

/** "18:24", or "1:18:24" from an hour on. */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map(padTwoDigits)
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** A component of its own, so that only this text renders every second. */
export function ElapsedTime({ startAt, style, ...textProps }: TextProps & { startAt: Date }): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);
  const elapsedMs = nowMs - startAt.getTime();

  useEffect(() => {
    // Each tick aims at the next whole second, since a fixed interval drifts and then skips a digit.
    const timeout = setTimeout(() => setNowMs(Date.now()), SECOND_MS - (elapsedMs % SECOND_MS));
    return () => clearTimeout(timeout);
  }, [elapsedMs]);

  return (
    <Text role="timer" {...textProps} style={[styles.time, style]}>
      {formatElapsedTime(elapsedMs)}
    </Text>
  );
}

const styles = StyleSheet.create({ time: { color: brandColors.onForest, fontVariant: ['tabular-nums'] } });

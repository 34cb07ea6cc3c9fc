import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTranslation } from '@/core/i18n';

import { radii, sizes, spacing, useTheme } from '../theme';

import { RowGroup } from './card';

export interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = 6 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ height, width, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

/** The loading state of a list of rows. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <RowGroup accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton height={sizes.tile} width={sizes.tile} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton height={13} width="55%" />
            <Skeleton height={10} width="35%" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.row - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
  },
  lines: { flex: 1, gap: spacing.sm },
});

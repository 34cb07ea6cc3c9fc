import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { formatDate, formatWeight } from '@/core/format';
import { getTranslator, type Language } from '@/core/i18n';
import { fonts, useTheme } from '@/ui';

import { buildChartGeometry } from './chart-geometry';
import type { Weight } from './weights';

interface WeightChartProps {
  /** Newest first, at least two. */
  weights: readonly Weight[];
  height: number;
}

export function WeightChart({ weights, height }: WeightChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () => (width > 0 ? buildChartGeometry(weights, { width, height }) : null),
    [height, weights, width],
  );
  const labelProps = { fill: colors.muted, fontFamily: fonts.body, fontSize: 11 };
  return (
    <View
      accessible
      role="img"
      aria-label={describeWeightTrend(weights)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {geometry && (
        <Svg width={width} height={height}>
          <Path d={geometry.gridPath} stroke={colors.border} />
          <Path d={geometry.areaPath} fill={colors.primary} fillOpacity={0.1} />
          <Path
            d={geometry.linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {geometry.markers.map(({ x, y, radius }, index) => (
            <Circle key={index} cx={x} cy={y} r={radius} fill={colors.primary} />
          ))}
          {geometry.weightLabels.map(({ x, y, text }) => (
            <SvgText key={y} x={x} y={y} textAnchor="end" {...labelProps}>
              {text}
            </SvgText>
          ))}
          {geometry.dateLabels.map(({ x, y, text }, index) => (
            <SvgText key={index} x={x} y={y} textAnchor="middle" {...labelProps}>
              {text}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}

/** The text alternative of the chart of `sortedWeights`, which are newest first and not empty. */
export function describeWeightTrend(sortedWeights: readonly Weight[], language?: Language): string {
  const [first, last] = [sortedWeights.at(-1) as Weight, sortedWeights[0] as Weight];
  return getTranslator('health', language)('weight.trend', {
    firstWeight: formatWeight(first.kg),
    firstDate: formatDate(first.on, 'medium', language),
    lastWeight: formatWeight(last.kg),
    lastDate: formatDate(last.on, 'medium', language),
  });
}

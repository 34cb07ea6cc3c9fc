import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';

import { fonts, lightTheme } from '@/ui';

// Paper is white in both colour schemes.
const { colors, tones } = lightTheme;

/** A page that stands for a PDF, which has no thumbnail. It fills a square of `size`. */
export function PdfDrawing({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M22 4H66L86 24V90a6 6 0 0 1-6 6H22a6 6 0 0 1-6-6V10a6 6 0 0 1 6-6Z" fill={colors.surface} />
        <Path d="M66 4L86 24H72a6 6 0 0 1-6-6Z" fill={tones.appointment.strong} fillOpacity={0.3} />
        <Path d="M28 22H52M28 34H74M28 44H66" stroke={colors.border} strokeWidth={4} strokeLinecap="round" />
        <Rect x={8} y={56} width={60} height={29} rx={6} fill={tones.appointment.strong} />
        <SvgText
          x={38}
          y={78}
          textAnchor="middle"
          fontFamily={fonts.display}
          fontSize={21}
          fill={colors.surface}
        >
          PDF
        </SvgText>
      </Svg>
    </View>
  );
}

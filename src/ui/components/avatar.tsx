import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fonts, sizes, useTheme, type Tone } from '../theme';

import { Text } from './text';

export interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'primary', size = sizes.tile }: AvatarProps): ReactElement {
  const { soft } = useTheme().tones[tone];
  // Destructuring iterates by code point, so a leading emoji is not split.
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: soft,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        color={tone}
        allowFontScaling={false}
        style={{ fontFamily: fonts.display, fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

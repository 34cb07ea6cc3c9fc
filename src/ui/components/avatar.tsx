import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fonts, selectVariant, sizes, useTheme, type Tone } from '../theme';

import { Text } from './text';

const AVATAR_TONES: [Tone, ...Tone[]] = ['feeding', 'appointment', 'medication', 'prevention', 'activity'];

export interface AvatarProps {
  name: string;
  /** Selects the colour. Pass the user id, so that a person has one colour on every screen. */
  seed?: string;
  tone?: Tone;
  size?: number;
}

export function getAvatarTone(seed: string): Tone {
  return selectVariant(seed, AVATAR_TONES);
}

export function Avatar({
  name,
  seed,
  tone = seed === undefined ? 'primary' : getAvatarTone(seed),
  size = sizes.tile,
}: AvatarProps): ReactElement {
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

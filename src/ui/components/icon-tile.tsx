import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes, useTheme, type Tone } from '../theme';

import type { Icon } from './icon';

export interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon: TileIcon,
  tone = 'primary',
  size = sizes.tile,
}: IconTileProps): ReactElement {
  const { strong, soft } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: (radii.tile * size) / sizes.tile,
        backgroundColor: soft,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <TileIcon color={strong} size={size * 0.54} weight="duotone" />
    </View>
  );
}

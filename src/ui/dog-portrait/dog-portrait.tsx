import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';

import { selectBackdrop, selectCoat } from './coats';
import { DogDrawing } from './dog-drawing';

export interface DogPortraitProps {
  /** Selects the coat and the background. Pass the dog's id. */
  seed: string;
  size: number;
  /** A circle by default. */
  radius?: number;
}

export function DogPortrait({ seed, size, radius = size / 2 }: DogPortraitProps): ReactElement {
  const backdrop = selectBackdrop(seed);
  const backgroundColor = useTheme().scheme === 'dark' ? backdrop.halo : backdrop.soft;
  return (
    <View style={[styles.portrait, { width: size, height: size, borderRadius: radius, backgroundColor }]}>
      <DogDrawing coat={selectCoat(seed)} size={size * 0.96} />
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
});

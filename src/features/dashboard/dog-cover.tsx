import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDogPhoto, type Dog } from '@/core/sync';
import { brandColors, DogDrawing, selectBackdrop, selectCoat } from '@/ui';

interface DogCoverProps {
  dog: Dog;
  /** The layout of the drawing that replaces a missing photo: its size, and its distance from two edges. */
  drawing: { size: number; right: number; bottom: number };
  /** Darkens a photo's top edge too, for the status bar. */
  hasTopScrim?: boolean;
}

/** Fills its parent with a background that white text is legible on near the bottom. */
export function DogCover({ dog, drawing, hasTopScrim = false }: DogCoverProps): ReactElement {
  const photo = useDogPhoto(dog);
  const backdrop = selectBackdrop(dog.id);
  const { size, right, bottom } = drawing;
  const haloSize = size * 1.5;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: backdrop.fill }]}>
      {photo ? (
        <>
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel=""
            contentPosition={{ top: '26%', left: '50%' }}
            style={StyleSheet.absoluteFill}
          />
          {hasTopScrim && (
            <LinearGradient colors={[brandColors.scrim, brandColors.scrimClear]} style={styles.topScrim} />
          )}
          <LinearGradient
            colors={[brandColors.scrimClear, brandColors.scrim]}
            locations={[0, 0.85]}
            style={styles.bottomScrim}
          />
        </>
      ) : (
        <View style={[styles.drawing, { right, bottom }]}>
          <View
            style={[
              styles.halo,
              {
                width: haloSize,
                height: haloSize,
                borderRadius: haloSize / 2,
                backgroundColor: backdrop.halo,
              },
            ]}
          />
          <View style={styles.foreground}>
            <DogDrawing coat={selectCoat(dog.id)} size={size} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  topScrim: { position: 'absolute', top: 0, left: 0, right: 0, height: '35%', opacity: 0.7 },
  bottomScrim: { position: 'absolute', bottom: 0, left: 0, right: 0, height: '62%' },
  drawing: { position: 'absolute' },
  foreground: { zIndex: 1 },
  halo: { position: 'absolute', top: 0, left: '-25%' },
});

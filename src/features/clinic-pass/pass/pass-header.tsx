import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dog } from '@/core/sync';
import { DogAvatar } from '@/features/dogs';
import { brandColors, radii, Text, useIsLargeText, useScaledWidth } from '@/ui';

import type { PassContent } from './pass-content';

// A longer name would break inside a word at the title size.
const MAX_TITLE_LENGTH = 10;

interface PassHeaderProps {
  dog: Dog;
  pass: PassContent;
  isLarge: boolean;
}

export function PassHeader({ dog, pass, isLarge }: PassHeaderProps): ReactElement {
  const isNarrow = useScaledWidth() < 360;
  const isLargeText = useIsLargeText();
  const photoSize = isNarrow ? 64 : 80;
  return (
    <View style={[styles.header, !isLargeText && styles.row]}>
      <DogAvatar dog={dog} size={isLarge ? photoSize * 1.25 : photoSize} radius={radii.card} />
      <View style={!isLargeText && styles.texts}>
        <Text
          role="heading"
          aria-level={2}
          variant={pass.name.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title'}
          style={styles.strong}
        >
          {pass.name}
        </Text>
        {pass.breed !== null && <Text style={[styles.strong, isLarge && styles.large]}>{pass.breed}</Text>}
        <Text variant="caption" style={[styles.muted, isLarge && styles.large]}>
          {pass.sexAndAge}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, padding: 14, backgroundColor: brandColors.forest },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  strong: { color: brandColors.onForest },
  muted: { color: brandColors.onForestMuted },
  large: { fontSize: 18, lineHeight: 24 },
});

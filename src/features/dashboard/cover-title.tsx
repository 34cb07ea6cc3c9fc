import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDogPhoto, type Dog } from '@/core/sync';
import { brandColors, spacing, Text } from '@/ui';

// The number of characters that fit on one line of large type at a width of 320 pt.
const MAX_LARGE_NAME_LENGTH = { overPhoto: 11, besideDrawing: 7 };
const MAX_NAME_FONT_SCALE = 1.4;
// Above this scale, a word of ten letters breaks beside the drawing.
const MAX_LONG_NAME_FONT_SCALE = 1.15;

interface CoverTitleProps {
  dog: Dog;
  caption: string;
  headingLevel: 1 | 2;
}

/** The text on a `DogCover`. It may lie over a photo, but stays beside the drawing. */
export function CoverTitle({ dog, caption, headingLevel }: CoverTitleProps): ReactElement {
  const placement = useDogPhoto(dog) ? 'overPhoto' : 'besideDrawing';
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_NAME_FONT_SCALE);
  const isLarge = dog.name.length * fontScale <= MAX_LARGE_NAME_LENGTH[placement];
  return (
    <View style={styles[placement]}>
      <Text
        role="heading"
        aria-level={headingLevel}
        variant={isLarge ? 'title' : 'heading'}
        numberOfLines={isLarge ? 1 : 4}
        adjustsFontSizeToFit={isLarge}
        maxFontSizeMultiplier={isLarge ? MAX_NAME_FONT_SCALE : MAX_LONG_NAME_FONT_SCALE}
        style={[styles.text, isLarge && headingLevel === 2 && styles.cardName]}
      >
        {dog.name}
      </Text>
      <Text
        variant="caption"
        numberOfLines={3}
        maxFontSizeMultiplier={1.5}
        style={[styles.text, styles.caption]}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overPhoto: { flex: 1 },
  besideDrawing: { width: '47%' },
  text: { color: brandColors.onForest },
  caption: { paddingRight: spacing.xs },
  cardName: { fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
});

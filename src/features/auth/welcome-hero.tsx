import { PawPrintIcon } from 'phosphor-react-native/src/icons/PawPrint';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

import { useTranslation } from '@/core/i18n';
import { brandColors, COATS, DogDrawing, spacing, Text } from '@/ui';

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  // The drawing shrinks on a short screen and with large text, so that the form stays in view.
  const dogSize = Math.min(width * 0.54, Math.max((height - 420 * Math.max(fontScale, 1)) * 0.5, 80), 260);
  const sceneHeight = dogSize * 1.14;
  const haloRadius = dogSize * 1.05;
  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
      <View style={styles.texts}>
        <View style={styles.brand}>
          <PawPrintIcon color={brandColors.onForest} size={24} weight="fill" />
          <Text variant="subtitle" style={styles.text}>
            Rudel
          </Text>
        </View>
        <Text role="heading" variant="title" style={styles.text}>
          {t('welcome.headline')}
        </Text>
      </View>
      <View style={[styles.scene, { height: sceneHeight }]}>
        <Svg aria-hidden width={width} height={sceneHeight} style={StyleSheet.absoluteFill}>
          <Circle cx={width / 2} cy={haloRadius} r={haloRadius} fill={brandColors.forestLight} />
        </Svg>
        <View style={styles.dogs}>
          <DogDrawing coat={COATS.golden} size={dogSize} />
          <View style={{ marginLeft: -dogSize * 0.14 }}>
            <DogDrawing coat={COATS.chocolate} size={dogSize * 0.76} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
    backgroundColor: brandColors.forest,
    overflow: 'hidden',
  },
  texts: { gap: spacing.lg, paddingHorizontal: spacing.page },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { color: brandColors.onForest },
  scene: { alignItems: 'center', justifyContent: 'flex-end' },
  dogs: { flexDirection: 'row', alignItems: 'flex-end' },
});

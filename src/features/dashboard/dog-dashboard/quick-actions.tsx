import { BoneIcon } from 'phosphor-react-native/src/icons/Bone';
import { BowlFoodIcon } from 'phosphor-react-native/src/icons/BowlFood';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { ThermometerIcon } from 'phosphor-react-native/src/icons/Thermometer';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { WalkSheet } from '@/features/activity';
import { FeedingSheet, useLogWater } from '@/features/feeding';
import { SymptomSheet } from '@/features/health';
import { MedGivenSheet } from '@/features/medications';
import { Card, PressableScale, radii, spacing, Text, useScaledWidth, useTheme } from '@/ui';

const ACTIONS = [
  { name: 'meal', icon: BowlFoodIcon, tone: 'feeding' },
  { name: 'snack', icon: BoneIcon, tone: 'feeding' },
  { name: 'water', icon: DropIcon, tone: 'appointment' },
  { name: 'walk', icon: PersonSimpleWalkIcon, tone: 'activity' },
  { name: 'medGiven', icon: PillIcon, tone: 'medication' },
  { name: 'symptom', icon: ThermometerIcon, tone: 'prevention' },
] as const;

type SheetName = Exclude<(typeof ACTIONS)[number]['name'], 'water'>;

const MIN_INLINE_LABEL_WIDTH = 385;
const MIN_THREE_COLUMN_WIDTH = 300;

export function QuickActions({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { tones } = useTheme();
  const logWater = useLogWater(dogId);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const width = useScaledWidth();
  const buttonLayout = {
    flexDirection: width >= MIN_INLINE_LABEL_WIDTH ? 'row' : 'column',
    flexBasis: width >= MIN_THREE_COLUMN_WIDTH ? '30%' : '45%',
  } as const;
  const sheetProps = { dogId, onClose: () => setSheetName(null) };

  return (
    <>
      <Card style={styles.grid}>
        {ACTIONS.map(({ name, icon: ActionIcon, tone }) => (
          <PressableScale
            key={name}
            haptic="light"
            onPress={() => (name === 'water' ? logWater() : setSheetName(name))}
            style={[styles.button, buttonLayout, { backgroundColor: tones[tone].soft }]}
          >
            <ActionIcon color={tones[tone].strong} size={20} weight="duotone" />
            <Text variant="captionStrong" color={tone} align="center" maxFontSizeMultiplier={1.8}>
              {t(`quick.${name}`)}
            </Text>
          </PressableScale>
        ))}
      </Card>
      {(sheetName === 'meal' || sheetName === 'snack') && <FeedingSheet kind={sheetName} {...sheetProps} />}
      {sheetName === 'walk' && <WalkSheet {...sheetProps} />}
      {sheetName === 'medGiven' && <MedGivenSheet {...sheetProps} />}
      {sheetName === 'symptom' && <SymptomSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 7, padding: 10 },
  button: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
});

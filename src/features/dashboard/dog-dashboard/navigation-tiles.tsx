import { router } from 'expo-router';
import { BowlFoodIcon } from 'phosphor-react-native/src/icons/BowlFood';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { createStyles, PressableScale, radii, shadows, spacing, Text, useScaledWidth, useTheme } from '@/ui';

const TILES = [
  { route: 'health', icon: HeartbeatIcon },
  { route: 'routines', icon: RepeatIcon },
  { route: 'feeding', icon: BowlFoodIcon },
  { route: 'pack', icon: UsersThreeIcon },
] as const;

const MIN_SINGLE_ROW_WIDTH = 375;
const MIN_TWO_COLUMN_WIDTH = 190;

export function NavigationTiles({ dogId }: { dogId: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('dashboard');
  const width = useScaledWidth();
  const columnBasis = width < MIN_TWO_COLUMN_WIDTH ? '100%' : '40%';
  const flexBasis = width < MIN_SINGLE_ROW_WIDTH ? columnBasis : 'auto';
  return (
    <View style={styles.grid}>
      {TILES.map(({ route, icon: TileIcon }) => (
        <PressableScale
          key={route}
          onPress={() => router.push(`/dogs/${dogId}/${route}`)}
          style={[styles.tile, { flexBasis }]}
        >
          <TileIcon color={colors.primary} size={24} weight="duotone" />
          <Text variant="captionStrong" align="center" style={styles.label}>
            {t(`tiles.${route}`)}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Tiles are equally wide unless a label exceeds this.
  label: { minWidth: 62 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));

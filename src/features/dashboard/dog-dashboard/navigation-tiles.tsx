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

export function NavigationTiles({ dogId }: { dogId: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('dashboard');
  const flexBasis = useScaledWidth() < MIN_SINGLE_ROW_WIDTH ? '40%' : 'auto';
  return (
    <View style={styles.grid}>
      {TILES.map(({ route, icon: TileIcon }) => (
        <PressableScale
          key={route}
          onPress={() => router.push(`/dogs/${dogId}/${route}`)}
          style={[styles.tile, { flexBasis }]}
        >
          <TileIcon color={colors.primary} size={24} weight="duotone" />
          <Text variant="captionStrong" align="center">
            {t(`tiles.${route}`)}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: '20%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));

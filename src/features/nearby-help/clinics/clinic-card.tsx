import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDistance } from '@/core/format';
import { Card, createStyles, PressableScale, sizes, spacing, Text, useIsLargeText, useTheme } from '@/ui';

import { getClinicName, getStatusNote, type Clinic } from './clinic';
import { ClinicActions } from './clinic-actions';
import { ClinicTags } from './clinic-tags';

export interface ClinicCardProps {
  clinic: Clinic;
  isSelected: boolean;
  onPress: () => void;
}

export function ClinicCard({ clinic, isSelected, onPress }: ClinicCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const statusNote = getStatusNote(clinic);
  return (
    <Card testID="clinic-card" style={[styles.card, isSelected && styles.selectedCard]}>
      <PressableScale onPress={onPress} style={styles.summary}>
        <View style={!isLargeText && styles.titleRow}>
          <Text variant="rowTitle" style={!isLargeText && styles.name}>
            {getClinicName(clinic)}
          </Text>
          <View style={styles.distance}>
            <Text variant="caption" color="muted">
              {formatDistance(clinic.distance_km)}
            </Text>
            <CaretRightIcon color={colors.muted} size={12} weight="bold" />
          </View>
        </View>
        <ClinicTags clinic={clinic} />
        {statusNote && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {statusNote}
          </Text>
        )}
      </PressableScale>
      <ClinicActions clinic={clinic} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 14, gap: 10 },
  selectedCard: { borderColor: colors.primary },
  summary: { minHeight: sizes.touchTarget, gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
  distance: { minHeight: 21, flexDirection: 'row', alignItems: 'center', gap: 2 },
}));

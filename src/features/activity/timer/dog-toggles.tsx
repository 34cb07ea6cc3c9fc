import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { useDogs } from '@/core/sync';
import { DogAvatar } from '@/features/dogs';
import { brandColors, PressableScale, sizes, spacing, useIsLargeText } from '@/ui';

const MARK_SIZE = 20;

interface DogTogglesProps {
  dogIds: string[];
  onChange: (dogIds: string[]) => void;
}

/** The portraits of the user's dogs on the brand panel. The last selected dog cannot be deselected. */
export function DogToggles({ dogIds, onChange }: DogTogglesProps): ReactElement | null {
  const { t } = useTranslation('activity');
  const dogs = useDogs();
  const isLargeText = useIsLargeText();
  if (dogs.length === 1 && dogs[0]) {
    return isLargeText ? null : <DogAvatar dog={dogs[0]} size={52} />;
  }

  function toggleDog(dogId: string): void {
    const newDogIds = dogIds.includes(dogId) ? dogIds.filter((id) => id !== dogId) : [...dogIds, dogId];
    if (newDogIds.length > 0) {
      onChange(newDogIds);
    }
  }

  return (
    <View role="group" aria-label={t('timer.dogs')} style={styles.toggles}>
      {dogs.map((dog) => {
        const isSelected = dogIds.includes(dog.id);
        const MarkIcon = isSelected ? CheckIcon : PlusIcon;
        return (
          <PressableScale
            key={dog.id}
            role="checkbox"
            aria-label={dog.name}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => toggleDog(dog.id)}
          >
            <View style={!isSelected && styles.dimmed}>
              <DogAvatar dog={dog} size={sizes.touchTarget} />
            </View>
            <View style={[styles.mark, isSelected && styles.selectedMark]}>
              <MarkIcon
                color={isSelected ? brandColors.forest : brandColors.onForest}
                size={10}
                weight="bold"
              />
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dimmed: { opacity: 0.45 },
  mark: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_SIZE / 2,
    borderWidth: 2,
    borderColor: brandColors.forest,
    backgroundColor: brandColors.forestLight,
  },
  selectedMark: { backgroundColor: brandColors.mint },
});

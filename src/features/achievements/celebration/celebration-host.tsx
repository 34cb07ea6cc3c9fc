import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';

import { useAllDogs, usePreference, useRecordsOfDogs, type Preference } from '@/core/sync';
import { useIsSheetOpen } from '@/ui';

import { listAchievements, type Achievement } from './achievements';
import { Celebration } from './celebration';

const SEEN_IDS_BY_DOG_ID: Preference<Record<string, string[]>> = {
  key: 'seen-achievements',
  schema: z.record(z.string(), z.array(z.string())),
  defaultValue: {},
};

// The screens of an emergency, which nothing may cover.
const EMERGENCY_PATH_PATTERN = /\/(pass|contacts|nearby-help)$/;

/** Celebrates each achievement once on this phone, one after another. Mount it once, above the screens. */
export function CelebrationHost(): ReactElement | null {
  const dogs = useAllDogs();
  const dogIds = dogs.map((dog) => dog.id);
  const achievements = listAchievements(
    useRecordsOfDogs('challenges', dogIds),
    useRecordsOfDogs('badges', dogIds),
  );
  const [seenIdsByDogId, setSeenIdsByDogId] = usePreference(SEEN_IDS_BY_DOG_ID);
  const [shownItems, setShownItems] = useState<Achievement[]>([]);
  const isEmergencyScreen = EMERGENCY_PATH_PATTERN.test(usePathname());
  const isSheetOpen = useIsSheetOpen();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );

  // What a dog has when it arrives on this phone, after a sign-in or an invite, is not new.
  const arrivedDogId = dogIds.find((dogId) => !(dogId in seenIdsByDogId));
  const markArrived = useEffectEvent((dogId: string) => {
    const ids = achievements.filter((item) => item.dogId === dogId).map((item) => item.id);
    void setSeenIdsByDogId((current) => ({ ...current, [dogId]: ids }));
  });
  useEffect(() => {
    if (arrivedDogId) {
      markArrived(arrivedDogId);
    }
  }, [arrivedDogId]);

  function markShown(newItems: Achievement[]): void {
    setShownItems([...shownItems, ...newItems]);
    void setSeenIdsByDogId((current) =>
      newItems.reduce((seen, { dogId, id }) => ({ ...seen, [dogId]: [...(seen[dogId] ?? []), id] }), current),
    );
  }

  const unseenItems = achievements.filter(({ dogId, id }) => seenIdsByDogId[dogId]?.includes(id) === false);
  const canStart = isForeground && !isSheetOpen && !isEmergencyScreen;
  const achievement = shownItems[0] ?? (canStart ? unseenItems[0] : undefined);
  if (!achievement) {
    return null;
  }

  // A dog with the same achievement joins the celebration, also when that has already begun.
  const newItems = unseenItems.filter(
    ({ kind, code }) => kind === achievement.kind && code === achievement.code,
  );
  const celebratedDogIds = [...shownItems, ...newItems].map(({ dogId }) => dogId);
  return (
    <Celebration
      key={achievement.id}
      achievement={achievement}
      dogNames={dogs.filter((dog) => celebratedDogIds.includes(dog.id)).map((dog) => dog.name)}
      onShown={() => markShown(newItems)}
      onEnd={() => setShownItems([])}
    />
  );
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';

import { useAllDogs, usePreference, useRecordsOfDogs, type Preference } from '@/core/sync';
import { useIsSheetOpen } from '@/ui';

import { BadgeCelebration } from './badge-celebration';
import { BADGE_CODES, type Badge } from './badge-symbols';

const SEEN_CODES_BY_DOG_ID: Preference<Record<string, string[]>> = {
  key: 'seen-badges',
  schema: z.record(z.string(), z.array(z.string())),
  defaultValue: {},
};

// The screens of an emergency, which nothing may cover.
const EMERGENCY_PATH_PATTERN = /\/(pass|contacts|nearby-help)$/;

/** Celebrates each badge once on this phone, one after another. Mount it once, above the screens. */
export function BadgeCelebrationHost(): ReactElement | null {
  const dogs = useAllDogs();
  const badges = useRecordsOfDogs(
    'badges',
    dogs.map((dog) => dog.id),
  );
  const [seenCodesByDogId, setSeenCodesByDogId] = usePreference(SEEN_CODES_BY_DOG_ID);
  const [shownBadges, setShownBadges] = useState<Badge[]>([]);
  const isEmergencyScreen = EMERGENCY_PATH_PATTERN.test(usePathname());
  const isSheetOpen = useIsSheetOpen();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );

  // The badges that a dog has when it arrives on this phone, after a sign-in or an invite, are not new.
  const arrivedDogId = dogs.find((dog) => !(dog.id in seenCodesByDogId))?.id;
  const markArrivedBadges = useEffectEvent((dogId: string) => {
    const codes = badges.filter((badge) => badge.dog_id === dogId).map((badge) => badge.code);
    void setSeenCodesByDogId((current) => ({ ...current, [dogId]: codes }));
  });
  useEffect(() => {
    if (arrivedDogId) {
      markArrivedBadges(arrivedDogId);
    }
  }, [arrivedDogId]);

  function markShown(newBadges: Badge[]): void {
    setShownBadges([...shownBadges, ...newBadges]);
    void setSeenCodesByDogId((current) => ({
      ...current,
      ...Object.fromEntries(
        newBadges.map(({ dog_id, code }) => [dog_id, [...(current[dog_id] ?? []), code]]),
      ),
    }));
  }

  const unseenBadges = badges.filter(
    ({ dog_id, code }) => BADGE_CODES.includes(code) && seenCodesByDogId[dog_id]?.includes(code) === false,
  );
  const canStart = isForeground && !isSheetOpen && !isEmergencyScreen;
  const badge = shownBadges[0] ?? (canStart ? unseenBadges[0] : undefined);
  // A dog that earns the same badge joins the celebration, also when that has already begun.
  const newBadges = unseenBadges.filter(({ code }) => code === badge?.code);
  const celebratedBadges = [...shownBadges, ...newBadges];
  const celebratedDogs = dogs.filter((dog) => celebratedBadges.some(({ dog_id }) => dog_id === dog.id));
  return badge ? (
    <BadgeCelebration
      key={badge.id}
      badge={badge}
      dogNames={celebratedDogs.map((dog) => dog.name)}
      onShown={() => markShown(newBadges)}
      onEnd={() => setShownBadges([])}
    />
  ) : null;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

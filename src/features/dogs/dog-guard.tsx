import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useDog, type Dog } from '@/core/sync';
import { FirstSyncGate, SyncBanner } from '@/features/sync-status';
import { Button, EmptyState, StackScreen } from '@/ui';

/** Renders the screen of the route's `dogId`, or a way back when the user has no such dog. */
export function DogGuard({ children: renderScreen }: { children: (dog: Dog) => ReactElement }): ReactElement {
  const { t } = useTranslation('dogs');
  const { dogId } = useLocalSearchParams<{ dogId: string }>();
  const dog = useDog(dogId);
  if (dog) {
    return <Fragment key={dog.id}>{renderScreen(dog)}</Fragment>;
  }
  return (
    <StackScreen title={t('dog')} banner={<SyncBanner />}>
      <FirstSyncGate>
        <EmptyState tone="other" title={t('unavailable.title')} message={t('unavailable.message')}>
          <Button label={t('unavailable.goHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </FirstSyncGate>
    </StackScreen>
  );
}

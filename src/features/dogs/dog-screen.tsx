import type { ReactElement } from 'react';

import type { Dog } from '@/core/sync';
import { SyncBanner } from '@/features/sync-status';
import { StackScreen, type StackScreenProps } from '@/ui';

/** A screen below a dog's Dashboard. By default it names the dog, shows the sync status and leads back there. */
export function DogScreen({ dog, ...props }: StackScreenProps & { dog: Dog }): ReactElement {
  return (
    <StackScreen subtitle={dog.name} fallbackHref={`/dogs/${dog.id}`} banner={<SyncBanner />} {...props} />
  );
}

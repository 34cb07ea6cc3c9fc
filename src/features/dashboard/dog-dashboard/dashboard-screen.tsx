import type { ReactElement } from 'react';

import type { Dog } from '@/core/sync';
import { ArchivedBanner, DogGuard } from '@/features/dogs';
import { SyncBanner } from '@/features/sync-status';

import { CollapsingLayout } from './collapsing-layout';
import { NavigationTiles } from './navigation-tiles';

export function DashboardScreen(): ReactElement {
  return <DogGuard>{(dog) => <Dashboard dog={dog} />}</DogGuard>;
}

function Dashboard({ dog }: { dog: Dog }): ReactElement {
  return (
    <CollapsingLayout dog={dog}>
      {dog.archived_at !== null && <ArchivedBanner dog={dog} />}
      <SyncBanner />
      <NavigationTiles dogId={dog.id} />
    </CollapsingLayout>
  );
}

import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { formatDate, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useAllDogs, type Dog } from '@/core/sync';
import { WalkTimerBanner } from '@/features/activity';
import { DogAvatar } from '@/features/dogs';
import { EndedAccessCard } from '@/features/members';
import { ReminderPromptCard } from '@/features/reminders';
import { PendingScheduleBanner } from '@/features/routines';
import { FirstSyncGate, SyncBanner } from '@/features/sync-status';
import {
  Button,
  EmptyState,
  radii,
  Row,
  RowGroup,
  Section,
  sizes,
  Skeleton,
  SkeletonRows,
  TabScreen,
} from '@/ui';

import { AddDogButton } from './add-dog-button';
import { COVER_HEIGHT, DogCard } from './dog-card';

// Two dogs fit on one screen with two tasks each.
const MAX_TASKS_PER_DOG = 2;
const MAX_TASKS_OF_ONLY_DOG = 6;

export function DogListScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const today = useToday();
  const dogs = useAllDogs();
  const hasDogs = dogs.length > 0;
  const activeDogs = dogs.filter((dog) => dog.archived_at === null);

  return (
    <TabScreen
      title={t('list.title')}
      overline={formatDate(today, 'weekdayDayMonth')}
      actions={hasDogs && <AddDogButton />}
      banner={<SyncBanner />}
    >
      <WalkTimerBanner />
      <EndedAccessCard />
      {!hasDogs && <NoDogsState />}
      <PendingScheduleBanner />
      <ReminderPromptCard />
      {activeDogs.map((dog) => (
        <DogCard
          key={dog.id}
          dog={dog}
          maxTaskCount={activeDogs.length === 1 ? MAX_TASKS_OF_ONLY_DOG : MAX_TASKS_PER_DOG}
        />
      ))}
      <ArchivedDogs dogs={dogs.filter((dog) => dog.archived_at !== null)} />
    </TabScreen>
  );
}

function NoDogsState(): ReactElement {
  const { t } = useTranslation('dashboard');
  const skeleton = (
    <>
      <Skeleton height={COVER_HEIGHT} radius={radii.card} />
      <SkeletonRows rowCount={2} />
    </>
  );
  return (
    <FirstSyncGate skeleton={skeleton}>
      <EmptyState title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
        <Button icon={PlusIcon} label={t('list.addDog')} onPress={() => router.push('/dogs/new')} />
        <Button variant="secondary" label={t('list.join')} onPress={() => router.push('/join')} />
      </EmptyState>
    </FirstSyncGate>
  );
}

function ArchivedDogs({ dogs }: { dogs: Dog[] }): ReactElement | null {
  const { t } = useTranslation('dashboard');
  if (dogs.length === 0) {
    return null;
  }
  return (
    <Section title={t('list.archived')}>
      <RowGroup>
        {dogs.map((dog) => (
          <Row
            key={dog.id}
            leading={<DogAvatar dog={dog} size={sizes.tile} />}
            title={dog.name}
            subtitle={dog.archived_at && t('list.archivedOn', { date: formatDate(dog.archived_at) })}
            onPress={() => router.push(`/dogs/${dog.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import type { ReactElement } from 'react';

import type { Dog } from '@/core/sync';
import { RecentBadgesCard } from '@/features/achievements';
import { WalkTimerBanner, WeekCard } from '@/features/activity';
import { ArchivedBanner, DogGuard } from '@/features/dogs';
import { WeightCard } from '@/features/health';
import { ReminderPromptCard } from '@/features/reminders';
import { PendingScheduleBanner } from '@/features/routines';
import { SyncBanner } from '@/features/sync-status';

import { CollapsingLayout } from './collapsing-layout';
import { ContactsLink } from './contacts-link';
import { NavigationTiles } from './navigation-tiles';
import { QuickActions } from './quick-actions';
import { RoutinePrompt } from './routine-prompt';
import { SitterSection } from './sitter-section';
import { TodaySection } from './today-section';

export function DashboardScreen(): ReactElement {
  return <DogGuard>{(dog) => <Dashboard dog={dog} />}</DogGuard>;
}

function Dashboard({ dog }: { dog: Dog }): ReactElement {
  const isActive = dog.archived_at === null;
  return (
    <CollapsingLayout dog={dog}>
      {isActive ? <QuickActions dogId={dog.id} /> : <ArchivedBanner dog={dog} />}
      <SyncBanner />
      <PendingScheduleBanner dogId={dog.id} />
      <WalkTimerBanner />
      {isActive && <RoutinePrompt dog={dog} />}
      {isActive && <ReminderPromptCard dogId={dog.id} />}
      {isActive && <TodaySection dogId={dog.id} />}
      <SitterSection dog={dog} />
      <NavigationTiles dogId={dog.id} />
      <WeekCard dogId={dog.id} />
      <WeightCard dogId={dog.id} />
      <RecentBadgesCard dogId={dog.id} />
      <ContactsLink dogId={dog.id} />
    </CollapsingLayout>
  );
}

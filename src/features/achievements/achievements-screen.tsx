import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { DogGuard, DogScreen } from '@/features/dogs';
import { Button, Card, EmptyState, RowGroup, Section } from '@/ui';

import { BadgeGrid } from './badges/badge-grid';
import { useBadgeStates } from './badges/use-badge-states';
import { ChallengePickerSheet } from './challenges/challenge-picker-sheet';
import { ChallengeRow } from './challenges/challenge-row';
import { useChallenges } from './challenges/use-challenges';

export function AchievementsScreen(): ReactElement {
  return <DogGuard>{(dog) => <DogAchievements dog={dog} />}</DogGuard>;
}

export function DogAchievements({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation(['achievements', 'common']);
  const { current, earlier } = useChallenges(dog.id);
  const badges = useBadgeStates(dog.id);
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);
  const addAction = { label: t('common:add'), accessibilityLabel: t('challenges.add'), onPress: openPicker };
  const earnedCount = badges.filter((badge) => badge.earnedAt !== null).length;

  return (
    <DogScreen dog={dog} title={t('title')}>
      <Section title={t('challenges.title')} action={current.length > 0 ? addAction : undefined}>
        {current.length > 0 ? (
          <RowGroup>
            {current.map((state) => (
              <ChallengeRow key={state.attempt.id} state={state} />
            ))}
          </RowGroup>
        ) : (
          <Card>
            <EmptyState
              icon={TrophyIcon}
              title={t('challenges.empty.title')}
              message={t('challenges.empty.message')}
            >
              <Button label={t('challenges.add')} onPress={openPicker} />
            </EmptyState>
          </Card>
        )}
      </Section>
      <Section
        title={t('badges.title')}
        detail={t('badges.count', { earnedCount, totalCount: badges.length })}
      >
        <BadgeGrid badges={badges} />
      </Section>
      {earlier.length > 0 && (
        <Section title={t('challenges.earlier')}>
          <RowGroup>
            {earlier.map((state) => (
              <ChallengeRow key={state.attempt.id} state={state} />
            ))}
          </RowGroup>
        </Section>
      )}
      {isPicking && <ChallengePickerSheet dogId={dog.id} onClose={() => setIsPicking(false)} />}
    </DogScreen>
  );
}

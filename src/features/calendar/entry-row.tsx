import { router } from 'expo-router';
import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';
import type { ReactElement } from 'react';

import { formatPlainTime, formatTime, joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDog } from '@/core/sync';
import { ActivityRow } from '@/features/activity';
import { DogAvatar } from '@/features/dogs';
import { FeedingRow } from '@/features/feeding';
import { getVaccineLabel } from '@/features/health';
import { CATEGORY_ICONS, TaskRow } from '@/features/tasks';
import { Row, useScaledWidth } from '@/ui';

import type { CalendarEntry } from './entries';

// Below it the caption alone names the dog, which keeps a title on one line.
const MIN_AVATAR_SCREEN_WIDTH = 360;

export function EntryRow({ entry, showsDog }: { entry: CalendarEntry; showsDog: boolean }): ReactElement {
  const { t } = useTranslation('calendar');
  const dogId = entry.record.dog_id;
  const dog = useDog(dogId);
  const dogName = showsDog ? dog?.name : undefined;
  const hasRoomForAvatar = useScaledWidth() >= MIN_AVATAR_SCREEN_WIDTH;
  const avatar = showsDog && hasRoomForAvatar && dog ? <DogAvatar dog={dog} size={28} /> : undefined;

  switch (entry.collection) {
    case 'tasks':
      return <TaskRow task={entry.record} dogName={dogName} dogAvatar={avatar} />;
    case 'feedings':
      return <FeedingRow key={entry.id} feeding={entry.record} dogName={dogName} trailing={avatar} />;
    case 'activities':
      return <ActivityRow activity={entry.record} dogName={dogName} trailing={avatar} />;
    case 'vet_visits':
      return (
        <Row
          icon={CATEGORY_ICONS.appointment}
          tone="appointment"
          title={t('vetVisit', { time: formatTime(entry.record.at) })}
          subtitle={joinDetails([dogName, entry.record.reason, entry.record.clinic_name])}
          onPress={() => router.push(`/dogs/${dogId}/health?tab=visits`)}
        />
      );
    case 'routines':
      return (
        <Row
          icon={CATEGORY_ICONS[entry.category]}
          tone={entry.category}
          title={`${entry.record.title} ${formatPlainTime(entry.record.time)}`}
          subtitle={joinDetails([dogName, t('routineDue')])}
          onPress={() =>
            router.push(`/dogs/${dogId}/${entry.record.medication_id ? 'health?tab=meds' : 'routines'}`)
          }
        />
      );
    case 'vaccinations':
      return (
        <Row
          icon={SyringeIcon}
          tone="prevention"
          title={getVaccineLabel(entry.record.name)}
          subtitle={joinDetails([dogName, t('vaccinationDue')])}
          onPress={() => router.push(`/dogs/${dogId}/health?tab=vaccines`)}
        />
      );
  }
}

import { router, useLocalSearchParams } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useMemo, useState, type ReactElement } from 'react';

import { useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecordHistory, type Dog } from '@/core/sync';
import { DogGuard, DogScreen } from '@/features/dogs';
import { HistoryFooter } from '@/features/sync-status';
import { Button, EmptyState, GroupedList, IconButton, navigateBack, Section, Text } from '@/ui';

import { CourseSummary } from './course-summary';
import { selectCourseTasks, type Course, type Medication } from './courses';
import { DoseRow } from './dose-row';
import { selectDoseHistory } from './doses';
import { MedGivenSheet } from './med-given-sheet';
import { EditStepSheet, NextStepSheet, SupplySheet } from './medication-sheets';
import { useCourseActions } from './use-course-actions';
import { useCourses } from './use-courses';

type OpenSheet = { kind: 'edit' | 'supply'; step: Medication } | { kind: 'nextStep' | 'medGiven' };

/** The route's `medicationId` names a course or one of its steps. */
export function MedicationScreen(): ReactElement {
  return <DogGuard>{(dog) => <CourseLookup dog={dog} />}</DogGuard>;
}

function getListHref(dog: Dog): `/dogs/${string}/health?tab=meds` {
  return `/dogs/${dog.id}/health?tab=meds`;
}

function CourseLookup({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('medications');
  const { medicationId } = useLocalSearchParams<{ medicationId: string }>();
  const course = useCourses(dog.id).find(
    ({ id, steps }) => id === medicationId || steps.some((step) => step.id === medicationId),
  );
  if (course) {
    return <CourseDetails dog={dog} course={course} />;
  }
  return (
    <DogScreen dog={dog} title={t('title')} fallbackHref={getListHref(dog)}>
      <EmptyState tone="medication" title={t('unavailable.title')}>
        <Button label={t('unavailable.openList')} onPress={() => router.dismissTo(getListHref(dog))} />
      </EmptyState>
    </DogScreen>
  );
}

function CourseDetails({ dog, course }: { dog: Dog; course: Course }): ReactElement {
  const { t } = useTranslation('medications');
  const now = useNow();
  const { deleteStep } = useCourseActions(course);
  const history = useRecordHistory('tasks', dog.id, { course_id: course.id });
  const doses = useMemo(
    () => selectDoseHistory(selectCourseTasks(course, history.records), now),
    [course, history.records, now],
  );
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function handleDelete(step: Medication): Promise<void> {
    if (await deleteStep(step)) {
      closeSheet();
      if (course.steps.length === 1) {
        navigateBack(getListHref(dog));
      }
    }
  }

  return (
    <DogScreen
      dog={dog}
      title={course.step.name}
      fallbackHref={getListHref(dog)}
      actions={
        <IconButton
          icon={PencilSimpleIcon}
          accessibilityLabel={t('edit')}
          onPress={() => setSheet({ kind: 'edit', step: course.step })}
        />
      }
      footer={
        course.status === 'current' && (
          <Button icon={CheckIcon} label={t('given.title')} onPress={() => setSheet({ kind: 'medGiven' })} />
        )
      }
      isScrollable={false}
    >
      <GroupedList
        ListHeaderComponent={
          <CourseSummary
            course={course}
            onEditStep={(step) => setSheet({ kind: 'edit', step })}
            onAddStep={() => setSheet({ kind: 'nextStep' })}
            onEditSupply={() => setSheet({ kind: 'supply', step: course.step })}
          />
        }
        sections={[{ key: 'doses', title: t('history.title'), items: doses }]}
        renderRow={(task) => <DoseRow task={task} />}
        ListEmptyComponent={
          history.isLoading || history.error ? null : (
            <Section title={t('history.title')}>
              <Text color="muted">{t('history.empty')}</Text>
            </Section>
          )
        }
        ListFooterComponent={<HistoryFooter history={history} />}
      />
      {sheet?.kind === 'edit' && (
        <EditStepSheet
          course={course}
          step={sheet.step}
          onDelete={() => void handleDelete(sheet.step)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'supply' && <SupplySheet step={sheet.step} onClose={closeSheet} />}
      {sheet?.kind === 'nextStep' && <NextStepSheet course={course} onClose={closeSheet} />}
      {sheet?.kind === 'medGiven' && (
        <MedGivenSheet dogId={dog.id} courseId={course.id} onClose={closeSheet} />
      )}
    </DogScreen>
  );
}

import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { formatTime, MINUTE_MS, useNow, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecordHistory, useRecords } from '@/core/sync';
import {
  completionFormSchema,
  DifferentDoseField,
  DoseNoticeBanner,
  DoseWarning,
  FORM_ICONS,
} from '@/features/tasks';
import {
  Banner,
  Button,
  ChoiceField,
  EmptyState,
  FormDateTimeField,
  FormSheet,
  Sheet,
  useZodForm,
} from '@/ui';

import type { Course } from './courses';
import { DosePreview } from './dose-preview';
import { planDose, selectGivableCourses, suggestCourse } from './doses';
import { AddMedicationSheet } from './medication-sheets';
import { useCourses } from './use-courses';
import { useRecordDose } from './use-record-dose';

const FUTURE_TOLERANCE_MS = 15 * MINUTE_MS;

export interface MedGivenSheetProps {
  dogId: string;
  /** Without it, the sheet suggests the medication that is due and lets the user choose. */
  courseId?: string;
  onClose: () => void;
}

export function MedGivenSheet({ dogId, courseId, onClose }: MedGivenSheetProps): ReactElement {
  const today = useToday();
  const tasks = useRecords('tasks', dogId);
  const allCourses = useCourses(dogId).filter(({ id }) => courseId === undefined || id === courseId);
  const courses = selectGivableCourses(allCourses, today);
  // Chosen once: another member's completion must not switch the medication just before the user saves.
  const [selectedId, setSelectedId] = useState(() => suggestCourse(courses, tasks, new Date())?.id);
  const course = courses.find(({ id }) => id === selectedId);

  return course ? (
    <DoseSheet courses={courses} course={course} onSelectCourse={setSelectedId} onClose={onClose} />
  ) : (
    <NoMedicationSheet dogId={dogId} onClose={onClose} />
  );
}

interface DoseSheetProps {
  courses: Course[];
  course: Course;
  onSelectCourse: (courseId: string) => void;
  onClose: () => void;
}

function DoseSheet({ courses, course, onSelectCourse, onClose }: DoseSheetProps): ReactElement {
  const { t } = useTranslation('medications');
  const recordDose = useRecordDose();
  const [openedAt] = useState(() => new Date());
  const form = useZodForm(completionFormSchema, { at: openedAt, dose: '' });
  const at = useWatch({ control: form.control, name: 'at' });
  // The last dose of a quarterly medication is older than the synced window.
  const { records: tasks } = useRecordHistory('tasks', course.step.dog_id, { course_id: course.id });
  const plan = planDose(course, tasks, at);
  // Last night's time with today's date would complete tonight's dose.
  const isFutureTime = at.getTime() - useNow().getTime() > FUTURE_TOLERANCE_MS;

  function selectCourse(courseId: string): void {
    form.resetField('dose');
    onSelectCourse(courseId);
  }

  return (
    <FormSheet
      title={t('given.title')}
      submitLabel={t(plan.conflictingDose ? 'given.saveAnyway' : 'given.save')}
      form={form}
      onSubmit={(values) => recordDose(plan, values.at, values.dose)}
      onClose={onClose}
    >
      <DoseWarning
        dogId={course.step.dog_id}
        medicationName={plan.step.name}
        conflictingDose={plan.conflictingDose}
      />
      {plan.task?.state === 'open' && <DoseNoticeBanner task={plan.task} />}
      {courses.length > 1 && (
        <ChoiceField
          label={t('title')}
          isLabelHidden
          options={courses.map(({ id, step }) => ({
            value: id,
            label: step.name,
            icon: FORM_ICONS[step.form],
            tone: 'medication',
          }))}
          value={course.id}
          onChange={selectCourse}
        />
      )}
      <DosePreview plan={plan} />
      {isFutureTime && (
        <Banner icon={ClockIcon} tone="warning" message={t('given.futureTime', { time: formatTime(at) })} />
      )}
      <FormDateTimeField control={form.control} name="at" label={t('given.time')} />
      <DifferentDoseField control={form.control} plannedDose={plan.dose} />
    </FormSheet>
  );
}

function NoMedicationSheet({ dogId, onClose }: MedGivenSheetProps): ReactElement {
  const { t } = useTranslation('medications');
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding) {
    return <AddMedicationSheet dogId={dogId} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t('given.title')}
      onClose={onClose}
      footer={<Button icon={PlusIcon} label={t('add')} onPress={() => setIsAdding(true)} />}
    >
      <EmptyState
        icon={PillIcon}
        tone="medication"
        title={t('given.noMedication')}
        message={t('empty.message')}
      />
    </Sheet>
  );
}

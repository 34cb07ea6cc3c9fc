import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StepsIcon } from 'phosphor-react-native/src/icons/Steps';
import { StopCircleIcon } from 'phosphor-react-native/src/icons/StopCircle';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { FORM_ICONS } from '@/features/tasks';
import {
  Banner,
  Card,
  IconTile,
  radii,
  Row,
  RowGroup,
  Section,
  sizes,
  spacing,
  Text,
  useIsLargeText,
  useTheme,
} from '@/ui';

import { CourseProgress } from './course-progress';
import {
  getLastDate,
  getMedicationStatus,
  selectResumableSteps,
  type Course,
  type Medication,
} from './courses';
import { DoseStatus } from './dose-status';
import { describeMedicationSchedule, formatPeriod } from './medication-text';
import { useCourseActions } from './use-course-actions';

interface CourseSummaryProps {
  course: Course;
  onEditStep: (step: Medication) => void;
  onAddStep: () => void;
  onEditSupply: () => void;
}

/** Everything above a medication's dose history. */
export function CourseSummary({
  course,
  onEditStep,
  onAddStep,
  onEditSupply,
}: CourseSummaryProps): ReactElement {
  const { t } = useTranslation('medications');
  const today = useToday();
  const { stopCourse, resumeCourse } = useCourseActions(course);
  const { step, steps } = course;
  const isRunning = course.status !== 'finished';
  const canResume = !isRunning && selectResumableSteps(course, today).length > 0;

  return (
    <View style={styles.container}>
      {isRunning && step.is_supply_low && (
        <Banner
          icon={WarningIcon}
          tone="warning"
          message={t(step.supply_count === 0 ? 'supply.empty' : 'supply.low')}
          action={{ label: t('supply.refill'), onPress: onEditSupply }}
        />
      )}
      <StepCard course={course} />
      {steps.length > 1 && (
        <Section title={t('steps.title')}>
          <RowGroup>
            {steps.map((item, index) => (
              <StepRow key={item.id} step={item} number={index + 1} onPress={() => onEditStep(item)} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        {isRunning && (
          <Row
            icon={PackageIcon}
            tone="medication"
            title={t('supply.title')}
            value={
              step.supply_count === null ? t('supply.off') : t('supply.left', { count: step.supply_count })
            }
            onPress={onEditSupply}
          />
        )}
        {canResume ? (
          <Row icon={PlayIcon} title={t('resume')} onPress={() => void resumeCourse()} />
        ) : (
          <Row
            icon={StepsIcon}
            tone="medication"
            title={t('steps.add')}
            subtitle={t('steps.addHint')}
            onPress={onAddStep}
          />
        )}
        {isRunning && (
          <Row icon={StopCircleIcon} isDestructive title={t('stop')} onPress={() => void stopCourse()} />
        )}
      </RowGroup>
    </View>
  );
}

function StepCard({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation('medications');
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { step, status } = course;
  return (
    <Card>
      <View style={styles.heading}>
        {!isLargeText && (
          <IconTile
            icon={FORM_ICONS[step.form]}
            tone={status === 'finished' ? 'other' : 'medication'}
            size={56}
          />
        )}
        <View style={styles.headingTexts}>
          <Text variant="subtitle">{step.dose}</Text>
          <Text color="muted">{describeMedicationSchedule(step)}</Text>
        </View>
      </View>
      {step.note !== null && <Text>{step.note}</Text>}
      {status === 'current' && step.end_date !== null ? (
        <CourseProgress course={course} endDate={step.end_date} />
      ) : (
        <Text variant="caption" color="muted">
          {joinDetails([
            t(step.stopped_at === null ? `statuses.${status}` : 'statuses.stopped'),
            formatPeriod(step.start_date, getLastDate(step), today),
          ])}
        </Text>
      )}
      {status !== 'finished' && <DoseStatus course={course} />}
    </Card>
  );
}

interface StepRowProps {
  step: Medication;
  number: number;
  onPress: () => void;
}

function StepRow({ step, number, onPress }: StepRowProps): ReactElement {
  const { t } = useTranslation('medications');
  const today = useToday();
  const isCurrent = getMedicationStatus(step, today) === 'current';
  const tone = isCurrent ? 'medication' : 'other';
  const { tones } = useTheme();
  return (
    <Row
      leading={
        <View style={[styles.stepNumber, { backgroundColor: tones[tone].soft }]}>
          <Text variant="rowTitle" color={tone}>
            {number}
          </Text>
        </View>
      }
      title={step.dose}
      subtitle={describeMedicationSchedule(step)}
      onPress={onPress}
    >
      <Text variant={isCurrent ? 'captionStrong' : 'caption'} color={isCurrent ? tone : 'muted'}>
        {joinDetails([
          formatPeriod(step.start_date, step.end_date, today),
          isCurrent && t('statuses.current'),
          step.stopped_at !== null && t('statuses.stopped'),
        ])}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  headingTexts: { flex: 1 },
  stepNumber: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});

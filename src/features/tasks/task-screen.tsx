import { router, useLocalSearchParams } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecord, type Dog } from '@/core/sync';
import { DogGuard, DogScreen } from '@/features/dogs';
import { Banner, Button, EmptyState, RowGroup, Section, spacing } from '@/ui';

import { isTooEarly } from './completion-checks';
import { CompletionRow } from './completion-row';
import { countDoneCompletions, type Task } from './completions';
import { DoneTimeSheet } from './done-time-sheet';
import { OpenDoseBanners } from './doses/open-dose-notices';
import { EditTaskButton } from './one-off/edit-task-button';
import { TaskSummary } from './task-summary';
import { useTaskActions } from './use-task-actions';

export function TaskScreen(): ReactElement {
  return <DogGuard>{(dog) => <TaskLookup dog={dog} />}</DogGuard>;
}

function TaskLookup({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('tasks');
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const task = useRecord('tasks', dog.id, taskId);
  if (task) {
    return <TaskDetails dog={dog} task={task} />;
  }
  return (
    <DogScreen dog={dog} title={t('title')}>
      <EmptyState tone="other" title={t('unavailable.title')} message={t('unavailable.message')}>
        <Button label={t('unavailable.openDog')} onPress={() => router.dismissTo(`/dogs/${dog.id}`)} />
      </EmptyState>
    </DogScreen>
  );
}

function TaskDetails({ dog, task }: { dog: Dog; task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const now = useNow();
  const [isEnteringTime, setIsEnteringTime] = useState(false);
  const { completeTask, skipTask, undoCompletion } = useTaskActions(task, () => setIsEnteringTime(true));
  const isOpenAndDue = task.state === 'open' && !isTooEarly(task, now);
  const doneCount = countDoneCompletions(task);

  return (
    <DogScreen
      dog={dog}
      title={t('title')}
      actions={task.origin === 'manual' && <EditTaskButton task={task} />}
      footer={
        task.state !== 'done' && (
          <Button icon={CheckIcon} label={t('markDone')} onPress={() => void completeTask()} />
        )
      }
    >
      {task.category === 'medication' && doneCount > 1 && (
        <Banner icon={WarningIcon} tone="danger" message={t('doubleDose', { count: doneCount })} />
      )}
      {task.category === 'medication' && isOpenAndDue && <OpenDoseBanners task={task} time={now} />}
      <TaskSummary task={task} />
      {task.state === 'open' && (
        <View style={styles.actions}>
          {isOpenAndDue && (
            <Button
              variant="secondary"
              label={t(task.dose === null ? 'doneEarlier' : 'otherTimeOrDose')}
              onPress={() => setIsEnteringTime(true)}
              style={styles.action}
            />
          )}
          <Button
            variant="secondary"
            label={t('skip')}
            onPress={() => void skipTask()}
            style={styles.action}
          />
        </View>
      )}
      {task.completions.length > 0 && (
        <Section title={t('history')}>
          <RowGroup>
            {task.completions.map((completion) => (
              <CompletionRow
                key={completion.id}
                dogId={dog.id}
                completion={completion}
                onUndo={() => void undoCompletion(completion)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {isEnteringTime && <DoneTimeSheet task={task} onClose={() => setIsEnteringTime(false)} />}
    </DogScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});

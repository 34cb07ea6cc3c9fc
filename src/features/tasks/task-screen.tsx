import { router, useLocalSearchParams } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useRecord, type Dog } from '@/core/sync';
import { DogGuard } from '@/features/dogs';
import { SyncBanner } from '@/features/sync-status';
import { Banner, Button, EmptyState, RowGroup, Section, StackScreen } from '@/ui';

import { CompletionRow } from './completion-row';
import { countDoneCompletions, type Task } from './completions';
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
    <StackScreen
      title={t('title')}
      subtitle={dog.name}
      fallbackHref={`/dogs/${dog.id}`}
      banner={<SyncBanner />}
    >
      <EmptyState tone="other" title={t('unavailable.title')} message={t('unavailable.message')}>
        <Button label={t('unavailable.openDog')} onPress={() => router.dismissTo(`/dogs/${dog.id}`)} />
      </EmptyState>
    </StackScreen>
  );
}

function TaskDetails({ dog, task }: { dog: Dog; task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const { completeTask, skipTask, undoCompletion } = useTaskActions(task);
  const doneCount = countDoneCompletions(task);

  return (
    <StackScreen
      title={t('title')}
      subtitle={dog.name}
      fallbackHref={`/dogs/${dog.id}`}
      banner={<SyncBanner />}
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
      <TaskSummary task={task} />
      {task.state === 'open' && (
        <Button variant="secondary" label={t('skip')} onPress={() => void skipTask()} />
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
    </StackScreen>
  );
}

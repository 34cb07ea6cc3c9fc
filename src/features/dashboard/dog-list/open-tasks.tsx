import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { Fragment, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTE_MS, useNow } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { TaskRow, type Task } from '@/features/tasks';
import { Divider, spacing, Text, useTheme } from '@/ui';

// A completed row stays this long, so that a double tap cannot complete the task that takes its position.
const REMOVAL_DELAY_MS = 2500;
const DUE_SOON_MS = 60 * MINUTE_MS;

interface OpenTasksProps {
  /** Today's tasks in any state, in display order. */
  tasks: Task[];
  /** Exceeded for tasks that are overdue or due soon, so that a missed one cannot hide the current one. */
  maxRowCount: number;
}

export function OpenTasks({ tasks, maxRowCount }: OpenTasksProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { colors } = useTheme();
  const recentlyOpenTasks = useDelayedValue(tasks, REMOVAL_DELAY_MS).filter(isOpen);
  const listedTasks = tasks.filter(
    (task) => isOpen(task) || recentlyOpenTasks.some(({ id }) => id === task.id),
  );
  const dueLimitMs = useNow().getTime() + DUE_SOON_MS;
  const dueCount = listedTasks.filter(({ due_at }) => Date.parse(due_at) <= dueLimitMs).length;
  const rowCount = Math.max(maxRowCount, dueCount);
  const hiddenCount = listedTasks.slice(rowCount).filter(isOpen).length;

  if (listedTasks.length === 0) {
    return (
      <View style={styles.allDone}>
        <CheckCircleIcon color={colors.primary} size={22} weight="fill" />
        <Text variant="label" color="primary" style={styles.allDoneText}>
          {t('list.allDone')}
        </Text>
      </View>
    );
  }
  return (
    <View>
      {listedTasks.slice(0, rowCount).map((task, index) => (
        <Fragment key={task.id}>
          {index > 0 && <Divider />}
          <TaskRow
            task={task}
            variant="compact"
            detail={
              index === rowCount - 1 && hiddenCount > 0
                ? t('list.moreTasks', { count: hiddenCount })
                : undefined
            }
          />
        </Fragment>
      ))}
    </View>
  );
}

function isOpen(task: Task): boolean {
  return task.state === 'open';
}

function useDelayedValue<Value>(value: Value, delayMs: number): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return delayedValue;
}

const styles = StyleSheet.create({
  allDone: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 14 },
  allDoneText: { flex: 1 },
});

import { router } from 'expo-router';
import { ListPlusIcon } from 'phosphor-react-native/src/icons/ListPlus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useMemo, useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useRecords, type Dog } from '@/core/sync';
import { DogGuard, DogScreen } from '@/features/dogs';
import { getCategoryLabel, TASK_CATEGORIES } from '@/features/tasks';
import { Button, EmptyState, GroupedList, IconButton, ScreenScrollView } from '@/ui';

import { RoutineRow } from './routine-row';
import { AddRoutineSheet, EditRoutineSheet } from './routine-sheets';
import { selectListedRoutines, type Routine } from './routines';

export function RoutinesScreen(): ReactElement {
  return <DogGuard>{(dog) => <RoutineList dog={dog} />}</DogGuard>;
}

function RoutineList({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('routines');
  const storedRoutines = useRecords('routines', dog.id);
  const tasks = useRecords('tasks', dog.id);
  const [isAdding, setIsAdding] = useState(false);
  const [editedRoutine, setEditedRoutine] = useState<Routine | null>(null);
  const routines = useMemo(() => selectListedRoutines(storedRoutines), [storedRoutines]);
  const sections = TASK_CATEGORIES.map((category) => ({
    key: category,
    title: getCategoryLabel(category),
    items: routines.filter((routine) => routine.category === category),
  }));

  function openRoutine(routine: Routine): void {
    if (routine.medication_id) {
      router.push(`/dogs/${dog.id}/medications/${routine.medication_id}`);
    } else {
      setEditedRoutine(routine);
    }
  }

  function openTemplates(): void {
    router.push(`/dogs/${dog.id}/routine-templates`);
  }

  return (
    <DogScreen
      dog={dog}
      title={t('title')}
      actions={
        <IconButton icon={ListPlusIcon} accessibilityLabel={t('templates.title')} onPress={openTemplates} />
      }
      footer={<Button icon={PlusIcon} label={t('add')} onPress={() => setIsAdding(true)} />}
      isScrollable={false}
    >
      {routines.length > 0 ? (
        <GroupedList
          sections={sections}
          renderRow={(routine) => (
            <RoutineRow routine={routine} tasks={tasks} onPress={() => openRoutine(routine)} />
          )}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState title={t('empty.title')} message={t('empty.message', { name: dog.name })}>
            <Button variant="secondary" label={t('empty.openTemplates')} onPress={openTemplates} />
          </EmptyState>
        </ScreenScrollView>
      )}
      {isAdding && <AddRoutineSheet dog={dog} onClose={() => setIsAdding(false)} />}
      {editedRoutine && (
        <EditRoutineSheet dog={dog} routine={editedRoutine} onClose={() => setEditedRoutine(null)} />
      )}
    </DogScreen>
  );
}

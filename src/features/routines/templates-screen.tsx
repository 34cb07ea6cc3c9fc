import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useRef, useState, type ReactElement } from 'react';

import { formatDay, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecords, type Dog } from '@/core/sync';
import { DogGuard, DogScreen } from '@/features/dogs';
import { useUndoableWrites } from '@/features/sync-status';
import { CATEGORY_ICONS } from '@/features/tasks';
import { Button, CheckButton, EmptyState, navigateBack, Row, RowGroup, Text } from '@/ui';

import { OfflineScheduleBanner } from './pending-schedule-banners';
import { RoutineFormSheet } from './routine-form-sheet';
import { buildCreateRoutineWrite } from './routine-writes';
import { describeRoutineSchedule } from './rule-text';
import { buildTemplateDrafts, type TemplateDraft } from './templates';

export function RoutineTemplatesScreen(): ReactElement {
  return <DogGuard>{(dog) => <TemplateList dog={dog} />}</DogGuard>;
}

function TemplateList({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation(['routines', 'common']);
  const today = useToday();
  const runWrites = useUndoableWrites();
  const existingTitles = useRecords('routines', dog.id).map((routine) => routine.title);
  const [drafts, setDrafts] = useState(() => buildTemplateDrafts(existingTitles, today));
  const [editedDraft, setEditedDraft] = useState<TemplateDraft | null>(null);
  // A ref, because several taps can arrive before the screen has closed.
  const isSavingRef = useRef(false);
  const selectedDrafts = drafts.filter((draft) => draft.isSelected);
  const count = selectedDrafts.length;
  const dashboardHref = `/dogs/${dog.id}` as const;

  function replaceDraft(newDraft: TemplateDraft): void {
    setDrafts(drafts.map((draft) => (draft.key === newDraft.key ? newDraft : draft)));
  }

  async function addRoutines(): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const writes = selectedDrafts.map((draft) => buildCreateRoutineWrite(dog.id, draft.fields));
    if (await runWrites({ writes, message: t('templates.added', { count }) })) {
      navigateBack(dashboardHref);
    } else {
      isSavingRef.current = false;
    }
  }

  return (
    <DogScreen
      dog={dog}
      title={t('templates.title')}
      footer={
        count > 0 ? (
          <Button label={t('templates.add', { count })} onPress={() => void addRoutines()} />
        ) : (
          <Button
            variant="secondary"
            label={drafts.length > 0 ? t('templates.skip') : t('common:done')}
            onPress={() => navigateBack(dashboardHref)}
          />
        )
      }
    >
      {drafts.length === 0 ? (
        <EmptyState icon={CheckIcon} title={t('templates.allAdded', { name: dog.name })} />
      ) : (
        <>
          <OfflineScheduleBanner />
          <Text role="heading" aria-level={2} variant="subtitle">
            {t('templates.question', { name: dog.name })}
          </Text>
          <RowGroup>
            {drafts.map((draft) => (
              <TemplateRow
                key={draft.key}
                draft={draft}
                onEdit={() => setEditedDraft(draft)}
                onToggle={() => replaceDraft({ ...draft, isSelected: !draft.isSelected })}
              />
            ))}
          </RowGroup>
          <Text variant="caption" color="muted">
            {t('templates.hint')}
          </Text>
        </>
      )}
      {editedDraft && (
        <RoutineFormSheet
          dog={dog}
          title={editedDraft.fields.title}
          initialFields={editedDraft.fields}
          submitLabel={t('templates.select')}
          onSubmit={(fields) => replaceDraft({ ...editedDraft, fields, isSelected: true })}
          onClose={() => setEditedDraft(null)}
        />
      )}
    </DogScreen>
  );
}

interface TemplateRowProps {
  draft: TemplateDraft;
  onEdit: () => void;
  onToggle: () => void;
}

function TemplateRow({ draft: { fields, isSelected }, onEdit, onToggle }: TemplateRowProps): ReactElement {
  const { t } = useTranslation('routines');
  const today = useToday();
  return (
    <Row
      icon={CATEGORY_ICONS[fields.category]}
      tone={fields.category}
      title={fields.title}
      subtitle={describeRoutineSchedule(fields)}
      onPress={onEdit}
      trailing={
        <CheckButton
          state={isSelected ? 'done' : 'open'}
          accessibilityLabel={fields.title}
          onPress={onToggle}
        />
      }
    >
      {isSelected && fields.starts_on > today && (
        <Text variant="captionStrong" color="primary">
          {t('templates.start', { day: formatDay(fields.starts_on, today) })}
        </Text>
      )}
    </Row>
  );
}

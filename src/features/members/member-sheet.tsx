import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { useState, type ReactElement } from 'react';

import { formatDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import type { Dog, Member } from '@/core/sync';
import { MemberAvatar } from '@/features/dogs';
import { ActionRow, Row, RowGroup, Sheet } from '@/ui';

import { EndDateSheet } from './end-date-sheet';
import { describeRole } from './member-list';
import { useMemberActions } from './use-member-actions';

interface MemberSheetProps {
  dog: Dog;
  member: Member;
  onClose: () => void;
}

/** What the owner can do with a caregiver. */
export function MemberSheet({ dog, member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation('members');
  const [isEditingEndDate, setIsEditingEndDate] = useState(false);
  const { pendingAction, runAction, saveEndDate } = useMemberActions(dog, member);

  function runAndClose(action: 'remove' | 'transfer'): void {
    void runAction(action).then((isDone) => isDone && onClose());
  }

  if (isEditingEndDate) {
    return (
      <EndDateSheet
        title={member.display_name}
        defaultDate={member.ends_on}
        isOptional
        onSubmit={saveEndDate}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={member.display_name} onClose={onClose}>
      <RowGroup>
        <Row
          leading={<MemberAvatar dogId={member.dog_id} userId={member.user_id} />}
          title={describeRole({ role: member.role, ends_on: null })}
          subtitle={t('joinedOn', { date: formatDate(member.joined_at) })}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={CalendarCheckIcon}
          tone="appointment"
          title={t('endDate.label')}
          value={member.ends_on ? formatDate(member.ends_on, 'dayMonth') : t('endDate.none')}
          onPress={() => setIsEditingEndDate(true)}
        />
        <ActionRow
          icon={CrownIcon}
          tone="feeding"
          title={t('transfer.action')}
          isLoading={pendingAction === 'transfer'}
          onPress={() => runAndClose('transfer')}
        />
        <ActionRow
          icon={UserMinusIcon}
          title={t('remove.action')}
          isDestructive
          isLoading={pendingAction === 'remove'}
          onPress={() => runAndClose('remove')}
        />
      </RowGroup>
    </Sheet>
  );
}

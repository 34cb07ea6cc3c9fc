import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { useState, type ReactElement } from 'react';

import { formatDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import type { Dog, Member } from '@/core/sync';
import { MemberAvatar } from '@/features/dogs';
import { ActionRow, Row, RowGroup, Sheet } from '@/ui';

import { EndAccessRows } from './end-access-rows';
import { EndDateSheet } from './end-date-sheet';
import { describeRole } from './member-list';
import { useMemberAction } from './use-member-action';

interface MemberSheetProps {
  dog: Dog;
  member: Member;
  onClose: () => void;
}

/** What the owner can do with a caregiver. */
export function MemberSheet({ dog, member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation('members');
  const [isEditingEndDate, setIsEditingEndDate] = useState(false);
  const transfer = useMemberAction('transfer', member);

  if (isEditingEndDate) {
    return <EndDateSheet dog={dog} member={member} onClose={onClose} />;
  }
  return (
    <Sheet title={member.display_name} onClose={onClose}>
      <RowGroup>
        <Row
          leading={<MemberAvatar dogId={member.dog_id} userId={member.user_id} />}
          title={describeRole({ role: member.role, ends_on: null })}
          subtitle={t('joinedOn', { date: formatDate(member.joined_at) })}
        />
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
          isLoading={transfer.isPending}
          onPress={() => void transfer.runAction().then((isDone) => isDone && onClose())}
        />
      </RowGroup>
      <EndAccessRows action="remove" dog={dog} member={member} onDone={onClose} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import type { Member } from '@/core/sync';
import { MemberAvatar } from '@/features/dogs';
import { Row, type RowProps } from '@/ui';

import { describeRole } from './member-list';

interface MemberRowProps extends Pick<RowProps, 'onPress'> {
  member: Member;
}

export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactElement {
  const { t } = useTranslation('members');
  const user = useCurrentUser();
  const name = member.display_name;
  return (
    <Row
      leading={<MemberAvatar dogId={member.dog_id} userId={member.user_id} />}
      title={member.user_id === user.id ? t('you', { name }) : name}
      subtitle={describeRole(member)}
      {...rowProps}
    />
  );
}

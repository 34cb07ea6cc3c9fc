import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { useIsOwner, useMemberNames, useRecords, type Dog } from '@/core/sync';
import { DogGuard, DogScreen } from '@/features/dogs';
import { Avatar, Row, RowGroup, Section, Text } from '@/ui';

import { CareSheetSection } from './care-sheet-section';
import { EndAccessRows } from './end-access-rows';
import { InviteSection } from './invite-section';
import { MAX_MEMBER_COUNT, selectActiveMembers } from './member-list';
import { MemberRow } from './member-row';
import { MemberSheet } from './member-sheet';

export function PackScreen(): ReactElement {
  return <DogGuard>{(dog) => <Pack dog={dog} />}</DogGuard>;
}

function Pack({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('members');
  const user = useCurrentUser();
  const isOwner = useIsOwner(dog.id);
  const getMemberName = useMemberNames(dog.id);
  const members = selectActiveMembers(useRecords('members', dog.id));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = members.find(({ id }) => id === selectedId);
  const ownMember = members.find((member) => member.user_id === user.id);

  return (
    <DogScreen dog={dog} title={t('title')}>
      <Section
        title={t('members')}
        detail={t('memberCount', { memberCount: Math.max(members.length, 1), limit: MAX_MEMBER_COUNT })}
      >
        <RowGroup>
          {/* The server creates the owner's membership, so a dog that was added offline has none yet. */}
          {members.length === 0 && (
            <Row
              leading={<Avatar name={user.display_name} />}
              title={t('you', { name: user.display_name })}
              subtitle={t('roles.owner')}
            />
          )}
          {members.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              onPress={isOwner && member !== ownMember ? () => setSelectedId(member.id) : undefined}
            />
          ))}
        </RowGroup>
        {!isOwner && (
          <Text variant="caption" color="muted">
            {t('invite.ownerOnly', { name: getMemberName(dog.owner_id) })}
          </Text>
        )}
      </Section>
      {isOwner && (
        <Section title={t('invite.title')}>
          <InviteSection dog={dog} memberCount={members.length} />
        </Section>
      )}
      <CareSheetSection dog={dog} />
      {!isOwner && ownMember && <EndAccessRows action="leave" dog={dog} member={ownMember} />}
      {isOwner && selectedMember && (
        <MemberSheet dog={dog} member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </DogScreen>
  );
}

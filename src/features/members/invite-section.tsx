import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { addDays, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDogs, type Dog } from '@/core/sync';
import {
  ActionRow,
  Banner,
  Button,
  Card,
  ErrorState,
  requestConfirmation,
  Row,
  RowGroup,
  showErrorToast,
  showToast,
  SkeletonRows,
  Text,
} from '@/ui';

import { AccessSheet, type AccessValues } from './access-sheet';
import { InviteCard, InviteRow } from './invite-card';
import { MAX_MEMBER_COUNT } from './member-list';
import { useInvites, type Invite } from './use-invites';

const DEFAULT_SITTER_DAYS = 7;

export function InviteSection({ dog, memberCount }: { dog: Dog; memberCount: number }): ReactElement {
  const { t } = useTranslation('members');
  const today = useToday();
  const { query, creation, revocation } = useInvites(dog.id, memberCount);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [sheetKind, setSheetKind] = useState<'person' | 'sitter' | null>(null);
  const otherDogs = useDogs().filter(({ id, owner_id }) => owner_id === dog.owner_id && id !== dog.id);

  if (query.isPending) {
    return <SkeletonRows rowCount={2} />;
  }
  if (!query.data) {
    return (
      <ErrorState
        title={t('invite.loadFailed')}
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }

  const invite = query.data.find(({ id }) => id === selectedId) ?? query.data[0];
  const otherInvites = query.data.filter((item) => item !== invite);
  const isFull = memberCount >= MAX_MEMBER_COUNT;

  async function createInvite(values: AccessValues): Promise<void> {
    await creation.mutateAsync(values);
    setSelectedId(null);
  }

  async function revokeInvite(revokedInvite: Invite): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('revoke.title', { code: revokedInvite.code }),
      message: t('revoke.message'),
      confirmLabel: t('revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revocation.mutateAsync(revokedInvite);
      showToast({ message: t('revoke.done') });
    }
  }

  function invitePerson(): void {
    if (otherDogs.length > 0) {
      setSheetKind('person');
    } else {
      createInvite({ endsOn: null, otherDogIds: [] }).catch(showErrorToast);
    }
  }

  const isInvitingPerson = creation.isPending && sheetKind === null;
  const isSitter = sheetKind === 'sitter';

  return (
    <>
      {isFull && <Banner icon={InfoIcon} message={t('invite.packIsFull', { limit: MAX_MEMBER_COUNT })} />}
      {invite && <InviteCard invite={invite} />}
      {!invite && !isFull && (
        <Card>
          <Text color="muted">{t('invite.explanation', { dog: dog.name })}</Text>
          <Button
            icon={UserPlusIcon}
            label={t('invite.create')}
            isLoading={isInvitingPerson}
            onPress={invitePerson}
          />
          <Button
            variant="secondary"
            icon={CalendarCheckIcon}
            label={t('invite.createForSitter')}
            onPress={() => setSheetKind('sitter')}
          />
        </Card>
      )}
      {invite && (
        <RowGroup>
          {!isFull && (
            <ActionRow
              icon={UserPlusIcon}
              title={t('invite.createAnother')}
              isLoading={isInvitingPerson}
              onPress={invitePerson}
            />
          )}
          {!isFull && (
            <Row
              icon={CalendarCheckIcon}
              tone="appointment"
              title={t('invite.createForSitter')}
              onPress={() => setSheetKind('sitter')}
            />
          )}
          <ActionRow
            icon={ProhibitIcon}
            title={t('revoke.action')}
            isDestructive
            isLoading={revocation.isPending}
            onPress={() => void revokeInvite(invite).catch(showErrorToast)}
          />
        </RowGroup>
      )}
      {otherInvites.length > 0 && (
        <RowGroup>
          {otherInvites.map((item) => (
            <InviteRow key={item.id} invite={item} onPress={() => setSelectedId(item.id)} />
          ))}
        </RowGroup>
      )}
      {sheetKind && (
        <AccessSheet
          title={t(isSitter ? 'invite.createForSitter' : 'invite.create')}
          message={otherDogs.length > 0 ? t('invite.chooseDogs', { dog: dog.name }) : undefined}
          submitLabel={t('invite.submit')}
          endDateMode={isSitter ? 'required' : 'hidden'}
          otherDogs={otherDogs}
          defaultValues={{ endsOn: isSitter ? addDays(today, DEFAULT_SITTER_DAYS) : null, otherDogIds: [] }}
          onSubmit={createInvite}
          onClose={() => setSheetKind(null)}
        />
      )}
    </>
  );
}

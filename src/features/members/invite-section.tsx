import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { addDays, useToday, type PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { showErrorToast } from '@/features/auth';
import {
  ActionRow,
  Banner,
  Button,
  Card,
  ErrorState,
  requestConfirmation,
  Row,
  RowGroup,
  showToast,
  SkeletonRows,
  Text,
} from '@/ui';

import { EndDateSheet } from './end-date-sheet';
import { describeInvite, InviteCard } from './invite-card';
import { MAX_MEMBER_COUNT } from './member-list';
import { OtherPackLinks } from './other-pack-links';
import { useInvites, type Invite } from './use-invites';

const DEFAULT_SITTER_DAYS = 7;

export function InviteSection({ dog, memberCount }: { dog: Dog; memberCount: number }): ReactElement {
  const { t } = useTranslation('members');
  const today = useToday();
  const { query, creation, revocation } = useInvites(dog.id, memberCount);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isInvitingSitter, setIsInvitingSitter] = useState(false);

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

  async function createInvite(endsOn: PlainDate | null): Promise<void> {
    await creation.mutateAsync(endsOn);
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

  const invitePerson = (): void => void createInvite(null).catch(showErrorToast);
  const isInvitingPerson = creation.isPending && !isInvitingSitter;

  return (
    <>
      {isFull && <Banner icon={InfoIcon} message={t('invite.packIsFull', { limit: MAX_MEMBER_COUNT })} />}
      {invite && <InviteCard invite={invite} dogName={dog.name} />}
      {invite && <OtherPackLinks dog={dog} />}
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
            onPress={() => setIsInvitingSitter(true)}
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
              onPress={() => setIsInvitingSitter(true)}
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
            <Row
              key={item.id}
              icon={TicketIcon}
              tone="other"
              title={item.code}
              subtitle={describeInvite(item)}
              onPress={() => setSelectedId(item.id)}
            />
          ))}
        </RowGroup>
      )}
      {isInvitingSitter && (
        <EndDateSheet
          title={t('invite.createForSitter')}
          defaultDate={addDays(today, DEFAULT_SITTER_DAYS)}
          submitLabel={t('invite.submit')}
          onSubmit={createInvite}
          onClose={() => setIsInvitingSitter(false)}
        />
      )}
    </>
  );
}

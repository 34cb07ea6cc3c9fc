import { useQuery } from '@tanstack/react-query';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useAllDogs, usePull, useRecords, type Dog, type Member } from '@/core/sync';
import { DogAvatar, MemberAvatar } from '@/features/dogs';
import { selectActiveMembers, useMemberAction } from '@/features/members';
import { SyncBanner } from '@/features/sync-status';
import { ActionRow, Banner, Button, Row, RowGroup, Section, sizes, StackScreen, Text } from '@/ui';

import { DeletionSheet } from './deletion-sheet';
import { ExportRow } from './export-row';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const dogs = useAllDogs();
  const pull = usePull();
  const [isConfirming, setIsConfirming] = useState(false);
  const ownedDogs = dogs.filter((dog) => dog.owner_id === user.id);
  const sharedDogNames = dogs.filter((dog) => dog.owner_id !== user.id).map((dog) => dog.name);
  // The screen must name every dog and member that the deletion affects, so it needs a current copy.
  const { data: isCurrent } = useQuery({
    queryKey: ['pull-before-deletion'],
    queryFn: pull,
    gcTime: 0,
    refetchInterval: (query) => (query.state.data ? false : 5000),
  });

  return (
    <StackScreen
      title={t('deletion.title')}
      fallbackHref="/settings"
      banner={<SyncBanner />}
      footer={
        <Button
          variant="danger"
          label={t('deletion.title')}
          isDisabled={!isCurrent}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Banner tone="danger" icon={WarningIcon} message={t('deletion.warning')} />
      {isCurrent === false && <Text color="muted">{t('deletion.needsConnection')}</Text>}
      {ownedDogs.length > 0 && (
        <Section title={t('deletion.ownedDogs')}>
          {ownedDogs.map((dog) => (
            <OwnedDogCard key={dog.id} dog={dog} />
          ))}
        </Section>
      )}
      {sharedDogNames.length > 0 && (
        <Section title={t('deletion.sharedDogs')}>
          <Text color="muted">{t('deletion.entriesStay', { dogs: formatList(sharedDogNames) })}</Text>
        </Section>
      )}
      {dogs.length > 0 && (
        <Section title={t('deletion.keepCopy')}>
          <RowGroup>
            <ExportRow />
          </RowGroup>
        </Section>
      )}
      {isConfirming && (
        <DeletionSheet dogNames={ownedDogs.map((dog) => dog.name)} onClose={() => setIsConfirming(false)} />
      )}
    </StackScreen>
  );
}

function OwnedDogCard({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('settings');
  const caregivers = selectActiveMembers(useRecords('members', dog.id)).filter(
    ({ role }) => role !== 'owner',
  );
  const names = formatList(caregivers.map((member) => member.display_name));
  return (
    <RowGroup>
      <Row
        leading={<DogAvatar dog={dog} size={sizes.tile} />}
        title={dog.name}
        subtitle={
          caregivers.length > 0
            ? t('deletion.membersLoseDog', { count: caregivers.length, names, dog: dog.name })
            : t('deletion.recordsAreDeleted')
        }
      />
      {caregivers.map((member) => (
        <TransferRow key={member.id} dog={dog} member={member} />
      ))}
    </RowGroup>
  );
}

function TransferRow({ dog, member }: { dog: Dog; member: Member }): ReactElement {
  const { t } = useTranslation('settings');
  const { isPending, runAction } = useMemberAction('transfer', member);
  return (
    <ActionRow
      leading={<MemberAvatar dogId={member.dog_id} userId={member.user_id} />}
      title={t('deletion.transferTo', { name: member.display_name, dog: dog.name })}
      isLoading={isPending}
      onPress={() => void runAction()}
    />
  );
}

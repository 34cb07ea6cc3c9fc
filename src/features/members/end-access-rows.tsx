import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import type { Dog, Member } from '@/core/sync';
import { ActionRow, RowGroup } from '@/ui';

import { useDogNames } from './use-dog-names';
import { useMemberAction } from './use-member-action';
import { useOwnerMemberships } from './use-owner-memberships';

const ICONS = { remove: UserMinusIcon, leave: SignOutIcon };

interface EndAccessRowsProps {
  action: 'remove' | 'leave';
  dog: Dog;
  member: Member;
  onDone?: () => void;
}

/** Ends `member`'s access to `dog`, or to all dogs of its owner. */
export function EndAccessRows({ action, dog, member, onDone }: EndAccessRowsProps): ReactElement {
  const { t } = useTranslation('members');
  const memberships = useOwnerMemberships(dog, member.user_id);
  const dogNames = useDogNames(memberships.map(({ dog_id }) => dog_id));
  const oneDogAction = useMemberAction(action, member);
  const allDogsAction = useMemberAction(action, member, memberships);
  const hasSeveralDogs = memberships.length > 1;

  function handleResult(isDone: boolean): void {
    if (isDone) {
      onDone?.();
    }
  }

  return (
    <RowGroup>
      <ActionRow
        icon={ICONS[action]}
        title={t(`${action}.action`)}
        subtitle={hasSeveralDogs && t('onlyDog', { dog: dog.name })}
        isDestructive
        isLoading={oneDogAction.isPending}
        onPress={() => void oneDogAction.runAction().then(handleResult)}
      />
      {hasSeveralDogs && (
        <ActionRow
          icon={ICONS[action]}
          title={t(`${action}.allDogsAction`)}
          subtitle={dogNames}
          isDestructive
          isLoading={allDogsAction.isPending}
          onPress={() => void allDogsAction.runAction().then(handleResult)}
        />
      )}
    </RowGroup>
  );
}

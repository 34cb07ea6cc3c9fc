import type { ReactElement } from 'react';

import { useApi } from '@/core/api';
import { useAllDogs, usePull, type Dog, type Member } from '@/core/sync';

import { AccessSheet, type AccessValues } from './access-sheet';
import { useOwnerMemberships } from './use-owner-memberships';

interface EndDateSheetProps {
  dog: Dog;
  member: Member;
  onClose: () => void;
}

/** Changes a caregiver's last day. The dogs for which it is the same day start switched on. */
export function EndDateSheet({ dog, member, onClose }: EndDateSheetProps): ReactElement {
  const api = useApi();
  const pull = usePull();
  const otherMemberships = useOwnerMemberships(dog, member.user_id).filter(({ id }) => id !== member.id);
  const otherDogs = useAllDogs().filter(({ id }) => otherMemberships.some(({ dog_id }) => dog_id === id));
  const defaultDogIds = otherMemberships
    .filter(({ ends_on }) => ends_on === member.ends_on)
    .map(({ dog_id }) => dog_id);

  async function saveEndDate({ endsOn, otherDogIds }: AccessValues): Promise<void> {
    const members = [member, ...otherMemberships.filter(({ dog_id }) => otherDogIds.includes(dog_id))];
    await Promise.all(
      members.map(({ dog_id, id }) =>
        api.patch('/dogs/{dog_id}/members/{id}', { path: { dog_id, id }, body: { ends_on: endsOn } }),
      ),
    );
    await pull();
  }

  return (
    <AccessSheet
      title={member.display_name}
      endDateMode="optional"
      otherDogs={otherDogs}
      defaultValues={{ endsOn: member.ends_on, otherDogIds: defaultDogIds }}
      onSubmit={saveEndDate}
      onClose={onClose}
    />
  );
}

import type { ReactElement } from 'react';

import { compareInstants } from '@/core/format';
import { useMemberNames, useRecords } from '@/core/sync';
import { Avatar, type Tone } from '@/ui';

const MEMBER_TONES: Tone[] = ['feeding', 'appointment', 'medication', 'prevention', 'activity'];

/** Returns the function that gives a member's colour. Join order keeps a dog's first five members distinct. */
export function useMemberTones(dogId: string): (userId: string | null) => Tone {
  const members = [...useRecords('members', dogId)].sort((first, second) =>
    compareInstants(first.joined_at, second.joined_at),
  );
  return (userId) => {
    const index = members.findIndex((member) => member.user_id === userId);
    return MEMBER_TONES[index % MEMBER_TONES.length] ?? 'other';
  };
}

interface MemberAvatarProps {
  dogId: string;
  /** Null for a deleted account. */
  userId: string | null;
  size?: number;
}

export function MemberAvatar({ dogId, userId, size }: MemberAvatarProps): ReactElement {
  const getMemberName = useMemberNames(dogId);
  const getMemberTone = useMemberTones(dogId);
  return <Avatar name={getMemberName(userId)} tone={getMemberTone(userId)} size={size} />;
}

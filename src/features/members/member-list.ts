import { compareInstants, formatDate } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import type { Member } from '@/core/sync';

export const MAX_MEMBER_COUNT = 10;

/** The owner first, then the caregivers in the order in which they joined. */
export function selectActiveMembers(members: readonly Member[]): Member[] {
  return members
    .filter((member) => !member.is_former)
    .sort(
      (first, second) =>
        Number(second.role === 'owner') - Number(first.role === 'owner') ||
        compareInstants(first.joined_at, second.joined_at),
    );
}

export function describeRole({ role, ends_on }: Pick<Member, 'role' | 'ends_on'>): string {
  const t = getTranslator('members');
  return ends_on ? t('roles.sitter', { date: formatDate(ends_on, 'dayMonth') }) : t(`roles.${role}`);
}

import type { ReactElement } from 'react';

import { Text } from '@/ui';

export function NotePreview({ note }: { note: string | null }): ReactElement | null {
  return note ? (
    <Text variant="caption" numberOfLines={2}>
      {note}
    </Text>
  ) : null;
}

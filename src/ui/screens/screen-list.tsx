import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useScreenPadding } from './screen-layout';

/** A `FlashList` with the page margins, for a screen with `isScrollable={false}`. */
export function ScreenList<Item>(props: Omit<FlashListProps<Item>, 'contentContainerStyle'>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // With the default, a new first item is inserted above the viewport and stays out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      contentContainerStyle={useScreenPadding()}
    />
  );
}

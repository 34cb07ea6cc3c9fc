import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroupItem, SectionHeader, type SectionHeaderProps } from '../components';
import { spacing } from '../theme';

import { ScreenList } from './screen-list';

export interface ListSection<Item> extends Partial<SectionHeaderProps> {
  key: string;
  items: readonly Item[];
}

export interface GroupedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'onEndReached'
> {
  /** A section without items is left out. */
  sections: readonly ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
}

type ListEntry<Item> =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** A virtualized list that looks like a column of titled `RowGroup`s. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderRow,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  const entries = useMemo(() => sections.flatMap(flattenSection), [sections]);
  return (
    <ScreenList
      {...listProps}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponentStyle={styles.listHeader}
      renderItem={({ item: entry }) =>
        entry.type === 'header' ? (
          <SectionHeader {...entry.header} />
        ) : (
          <View style={entry.isLast && styles.lastRow}>
            <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
              {renderRow(entry.item)}
            </RowGroupItem>
          </View>
        )
      }
    />
  );
}

function flattenSection<Item extends { id: string }>({
  key,
  items,
  title,
  detail,
  action,
}: ListSection<Item>): ListEntry<Item>[] {
  const rows = items.map((item, index): ListEntry<Item> => ({
    type: 'row',
    key: `${key}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title === undefined || rows.length === 0
    ? rows
    : [{ type: 'header', key, header: { title, detail, action } }, ...rows];
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.lg },
  lastRow: { paddingBottom: spacing.lg },
});

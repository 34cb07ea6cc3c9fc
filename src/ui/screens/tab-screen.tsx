import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components';
import { sizes, spacing } from '../theme';

import { ScreenLayout, type ScreenLayoutProps } from './screen-layout';

export interface TabScreenProps extends Omit<ScreenLayoutProps, 'footer'> {
  title: string;
  /** Small capitals above the title. */
  overline?: string;
  /** Icon buttons. */
  actions?: ReactNode;
}

export function TabScreen({ title, overline, actions, ...layoutProps }: TabScreenProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <Text variant="overline" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
  return <ScreenLayout {...layoutProps} header={header} floatingBarHeight={sizes.tabBar + spacing.md} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: 2,
  },
  titles: { flex: 1 },
});

import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayStore } from '../overlays/overlay-store';
import { ScrollIntoViewContext, useScrollContainer } from '../scroll-into-view';
import { createStyles, sizes, spacing, useBottomOffset } from '../theme';

const FOOTER_PADDING_TOP = spacing.sm;
const FOOTER_HEIGHT = sizes.button + FOOTER_PADDING_TOP;
// Room for the rest of a field's box and one line of error text below the caret.
const FOCUSED_FIELD_MARGIN = 56;

/** The padding that keeps the end of scrolling content clear of the tab bar or the home indicator. */
const ContentBottomPaddingContext = createContext<number>(spacing.xl);

export interface ScreenLayoutProps {
  children: ReactNode;
  /** Pinned below the header. It may render nothing. */
  banner?: ReactNode;
  /** The main action, pinned to the bottom. */
  footer?: ReactNode;
  /** Set to false when `children` scroll by themselves, as a `ScreenList` does. */
  isScrollable?: boolean;
}

interface ScreenFrameProps extends ScreenLayoutProps {
  header: ReactNode;
  /** The height of a bar that floats over the content. */
  floatingBarHeight?: number;
}

export function ScreenLayout({
  header,
  banner,
  footer,
  floatingBarHeight = 0,
  isScrollable = true,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  const [footerHeight, setFooterHeight] = useState(FOOTER_HEIGHT);
  useBottomBarHeight(hasFooter ? footerHeight : floatingBarHeight);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.top}>
        {header}
        <View style={styles.banner}>{banner}</View>
      </View>
      <ContentBottomPaddingContext value={spacing.xl + (hasFooter ? 0 : insets.bottom + floatingBarHeight)}>
        {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
      </ContentBottomPaddingContext>
      {hasFooter && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </View>
  );
}

interface ScreenFooterProps {
  children: ReactNode;
  /** Receives the height without the bottom padding. */
  onHeightChange: (height: number) => void;
}

function ScreenFooter({ children, onHeightChange }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomOffset(spacing.lg);
  return (
    // The keyboard covers the bottom inset, so the footer rises by that much less.
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height - paddingBottom)}
        style={[styles.footer, { paddingBottom }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** The padded, scrolling column of a screen. It keeps the focused field above the keyboard and the footer. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const padding = useScreenPadding();
  const { scrollViewRef, contentRef, scrollViewProps, scrollIntoView } =
    useScrollContainer<KeyboardAwareScrollViewRef>();
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      {...scrollViewProps}
      bottomOffset={FOOTER_HEIGHT + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, padding]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

export function useScreenPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: use(ContentBottomPaddingContext),
  };
}

/** Keeps toasts above a bar of `height` while the screen is focused. */
export function useBottomBarHeight(height: number): void {
  useFocusEffect(useCallback(() => useOverlayStore.setState({ bottomBarHeight: height }), [height]));
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { paddingBottom: spacing.xs },
  banner: { gap: spacing.sm, paddingHorizontal: spacing.page },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: FOOTER_PADDING_TOP,
    backgroundColor: colors.background,
  },
}));

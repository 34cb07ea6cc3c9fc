import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/core/i18n';

import { IconButton, Text } from '../components';
import { ScrollIntoViewContext, useScrollContainer } from '../scroll-into-view';
import { spacing, useBottomOffset } from '../theme';

export const SHEET_HANDLE_HEIGHT = 24;

export interface SheetContentProps {
  title: string;
  children: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** An icon button before the close button. */
  headerAction?: ReactNode;
  onClose: () => void;
}

/**
 * The sheet takes the height of this view, so padding it by the keyboard's height lifts the footer.
 * That works with any `TextInput`, unlike the library's keyboard handling.
 */
export function SheetContent({
  title,
  children,
  footer,
  headerAction,
  onClose,
}: SheetContentProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomOffset = useBottomOffset(spacing.xl);
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { scrollViewRef, contentRef, scrollViewProps, scrollIntoView } = useScrollContainer();

  function handleViewportLayout(event: LayoutChangeEvent): void {
    scrollViewProps.onLayout(event);
    if (keyboardHeight > 0) {
      scrollIntoView(TextInput.State.currentlyFocusedInput());
    }
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={{
        maxHeight: windowHeight - insets.top - SHEET_HANDLE_HEIGHT - spacing.sm,
        paddingBottom: Math.max(keyboardHeight + spacing.md, bottomOffset),
      }}
    >
      <View style={styles.header}>
        <Text role="heading" variant="subtitle" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        {headerAction}
        <IconButton icon={XIcon} accessibilityLabel={t('close')} onPress={onClose} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}
        onLayout={handleViewportLayout}
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={styles.body}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </ScrollView>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, minWidth: 0 },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  body: { gap: 14, paddingHorizontal: spacing.page, paddingVertical: 6 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});

import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/core/i18n';

import { Text } from '../components';
import { FadeInView, PressableScale } from '../motion';
import { createStyles, radii, shadows, sizes, spacing, useIsLargeText, useTheme } from '../theme';

import { hideToast, useIsSheetOpen, useOverlayStore, type ToastOptions } from './overlay-store';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const ICONS = { success: CheckCircleIcon, info: InfoIcon, error: WarningCircleIcon };

export function Toast({
  message,
  kind = 'success',
  onUndo,
  action: otherAction,
}: ToastOptions): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const bottomBarHeight = useOverlayStore((state) => state.bottomBarHeight);
  const action = onUndo ? { label: t('undo'), onPress: onUndo } : otherAction;
  const durationMs = action || kind !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const KindIcon = ICONS[kind];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs]);

  // At the bottom, the toast would cover an open sheet's main button or be hidden by the keyboard.
  const position =
    isSheetOpen || isKeyboardOpen
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + bottomBarHeight + spacing.md };

  return (
    <FadeInView role="status" style={[styles.toast, isLargeText && styles.stackedToast, position]}>
      {/* A tap dismisses the toast, which may cover a control. */}
      <Pressable accessible={false} tabIndex={-1} onPress={hideToast} style={styles.content}>
        <KindIcon color={colors.onInverse} size={20} weight="fill" />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </Pressable>
      {action && (
        <PressableScale
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={[styles.action, isLargeText && styles.stackedAction]}
        >
          <Text variant="button" style={styles.actionLabel}>
            {action.label}
          </Text>
        </PressableScale>
      )}
    </FadeInView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  stackedToast: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  stackedAction: { marginBottom: spacing.sm },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1, paddingVertical: spacing.md, color: colors.onInverse },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { fontSize: 14, color: colors.inverseAction },
}));

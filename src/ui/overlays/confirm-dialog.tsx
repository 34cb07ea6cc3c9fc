import { useEffect, type ReactElement } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';

import { Button, Text } from '../components';
import { FadeInView } from '../motion';
import { createStyles, radii, shadows, spacing } from '../theme';

import { resolveConfirmation, type ConfirmOptions } from './overlay-store';
import { useBackButton } from './use-back-button';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: ConfirmOptions): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const cancelDialog = (): void => resolveConfirmation(false);
  useBackButton(cancelDialog);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Pressable aria-hidden tabIndex={-1} onPress={cancelDialog} style={StyleSheet.absoluteFill} />
      <FadeInView
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancelDialog}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          {message !== undefined && <Text color="muted">{message}</Text>}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => resolveConfirmation(true)}
          />
          <Button variant="plain" label={cancelLabel ?? t('cancel')} onPress={cancelDialog} />
        </View>
      </FadeInView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  texts: { gap: spacing.sm },
  actions: { gap: spacing.xs },
}));

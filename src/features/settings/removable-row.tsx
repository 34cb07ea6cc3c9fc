import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  requestConfirmation,
  Row,
  showErrorToast,
  showToast,
  spacing,
  useIsLargeText,
  type ConfirmOptions,
  type RowProps,
} from '@/ui';

interface RemovableRowProps extends Pick<RowProps, 'icon' | 'tone' | 'title' | 'subtitle'> {
  /** Its `confirmLabel` is also the label of the row's button. */
  confirmation: ConfirmOptions;
  buttonAccessibilityLabel: string;
  sendRequest: () => Promise<unknown>;
  /** The list that shows the row. */
  queryKey: QueryKey;
  successMessage: string;
}

/** A row of an online-only list, with a button that removes it after a confirmation. */
export function RemovableRow({
  confirmation,
  buttonAccessibilityLabel,
  sendRequest,
  queryKey,
  successMessage,
  ...rowProps
}: RemovableRowProps): ReactElement {
  const queryClient = useQueryClient();
  const isLargeText = useIsLargeText();
  const removal = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => showToast({ message: successMessage }),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });

  async function confirmRemoval(): Promise<void> {
    if (await requestConfirmation({ ...confirmation, isDestructive: true })) {
      removal.mutate();
    }
  }

  const button = (
    <Button
      variant="danger"
      size="small"
      label={confirmation.confirmLabel}
      accessibilityLabel={buttonAccessibilityLabel}
      isLoading={removal.isPending}
      onPress={() => void confirmRemoval()}
      style={isLargeText && styles.stackedButton}
    />
  );
  return isLargeText ? <Row {...rowProps}>{button}</Row> : <Row {...rowProps} trailing={button} />;
}

const styles = StyleSheet.create({ stackedButton: { marginTop: spacing.sm } });

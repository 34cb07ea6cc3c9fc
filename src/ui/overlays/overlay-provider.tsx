import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from './confirm-dialog';
import { useIsSheetOpen, useOverlayStore } from './overlay-store';
import { Toast } from './toast';

/** Stacks sheets, the toast and the dialog over `children`, and hides covered layers from screen readers. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const toast = useOverlayStore((state) => state.toast);
  const confirmation = useOverlayStore((state) => state.confirmation);
  const isSheetOpen = useIsSheetOpen();
  return (
    <View style={styles.layer}>
      <View aria-hidden={confirmation !== null} collapsable={false} style={styles.layer}>
        <BottomSheetModalProvider>
          <View aria-hidden={isSheetOpen} collapsable={false} style={styles.layer}>
            {children}
          </View>
        </BottomSheetModalProvider>
        {toast && <Toast key={toast.id} {...toast} />}
      </View>
      {confirmation && <ConfirmDialog {...confirmation} />}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });

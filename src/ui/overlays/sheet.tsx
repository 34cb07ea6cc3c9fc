import { BottomSheetModal, BottomSheetView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';

import { createStyles, radii } from '../theme';

import { useOverlayStore } from './overlay-store';
import { SHEET_HANDLE_HEIGHT, SheetContent, type SheetContentProps } from './sheet-content';
import { useBackButton } from './use-back-button';

export interface SheetProps extends SheetContentProps {
  /** Set to false while `onClose` may decline to close: a swipe cannot be taken back. */
  isSwipeToCloseEnabled?: boolean;
}

/**
 * Open while it is mounted on the focused screen; `onClose` asks the parent to unmount it. `children` render in
 * a portal under `OverlayProvider`, so they see no context that is provided below it.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  // The portal lies above every screen, so it would cover one that a notification or a link opens.
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ isSwipeToCloseEnabled = true, ...contentProps }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [mountStore] = useState(() => createStore(() => ({ isMounted: true })));
  const { onClose } = contentProps;

  // The library reports a dismissal after the unmount as well, when the parent may already show another sheet.
  const onCloseRef = useRef<(() => void) | null>(null);
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    mountStore.setState({ isMounted: true });
    modalRef.current?.present();
    return () => {
      Keyboard.dismiss();
      mountStore.setState({ isMounted: false });
    };
  }, [mountStore]);
  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={isSwipeToCloseEnabled}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(index) => setIsOpen(index >= 0)}
      onDismiss={requestClose}
    >
      <BottomSheetView>
        <InertWhileClosing mountStore={mountStore}>
          <SheetContent {...contentProps} />
        </InertWhileClosing>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

/** Returns the function that unregisters the sheet. */
function registerOpenSheet(): () => void {
  useOverlayStore.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useOverlayStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
}

interface InertWhileClosingProps {
  mountStore: StoreApi<{ isMounted: boolean }>;
  children: ReactNode;
}

/** The portal keeps an unmounted sheet's content, with its last props, until the closing animation ends. */
function InertWhileClosing({ mountStore, children }: InertWhileClosingProps): ReactElement {
  const styles = useStyles();
  const { isMounted } = useStore(mountStore);
  return (
    <View aria-hidden={!isMounted} collapsable={false} style={!isMounted && styles.inert}>
      {children}
    </View>
  );
}

function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.backdrop} />
    </Animated.View>
  );
}

function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  inert: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grabber: { width: 40, height: 5, borderRadius: 3, backgroundColor: colors.muted, opacity: 0.35 },
}));

import { create } from 'zustand';

import type { Action } from '../components';

export interface ToastOptions {
  message: string;
  kind?: 'success' | 'info' | 'error';
  /** Adds an Undo button. */
  onUndo?: () => void;
  /** Adds another button, when there is no `onUndo`. */
  action?: Action;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ToastRequest extends ToastOptions {
  id: number;
}

export interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

interface OverlayState {
  toast: ToastRequest | null;
  confirmation: ConfirmRequest | null;
  /** Sheets that have finished opening. */
  openSheetCount: number;
  /** The height of the focused screen's tab bar or footer above the bottom inset, which a toast stays clear of. */
  bottomBarHeight: number;
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  confirmation: null,
  openSheetCount: 0,
  bottomBarHeight: 0,
}));

export function useIsSheetOpen(): boolean {
  return useOverlayStore((state) => state.openSheetCount > 0);
}

let lastToastId = 0;

/** Replaces the current toast. */
export function showToast(options: ToastOptions): void {
  lastToastId += 1;
  useOverlayStore.setState({ toast: { ...options, id: lastToastId } });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Shows a dialog, and resolves to true when the user confirms. A dialog that is still open is cancelled. */
export function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useOverlayStore.setState({ confirmation: { ...options, resolve } }));
}

export function resolveConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useOverlayStore.getState();
  useOverlayStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}

export function resetOverlays(): void {
  useOverlayStore.setState(useOverlayStore.getInitialState());
}

export * from './error-toast';
export * from './overlay-provider';
export { requestConfirmation, showToast, useIsSheetOpen, type ConfirmOptions } from './overlay-store';
export * from './sheet';
export * from './use-back-button';

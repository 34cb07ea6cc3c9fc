export * from './form-fields';
export * from './form-screen';
export * from './form-sheet';
export * from './submit-button';
export { hasUnsavedForm } from './unsaved-forms';
export * from './use-form-submit';
export * from './use-zod-form';

export * from './form-fields';
export * from './form-screen';
export * from './form-sheet';
export * from './submit-button';
export * from './use-form-submit';
export * from './use-zod-form';

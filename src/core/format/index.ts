export * from './date-text';
export * from './dates';
export * from './field-schemas';
export * from './numbers';
export * from './region';
export * from './text';
export * from './use-now';

export * from './choice-field';
export * from './date-field';
export * from './date-time-field';
export { Field, FieldRow, type FieldProps } from './field';
export * from './picker-field';
export * from './switch-row';
export * from './text-field';
export * from './time-field';

export * from './coats';
export * from './dog-drawing';
export * from './dog-portrait';

export * from './components';
export * from './dog-portrait';
export * from './fields';
export * from './forms';
export * from './motion';
export * from './overlays';
export * from './screens';
export * from './theme';

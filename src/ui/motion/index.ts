export * from './fade-in-view';
export * from './haptics';
export * from './pressable-scale';
export * from './use-spring-progress';

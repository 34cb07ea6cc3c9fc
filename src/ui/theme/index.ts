export { brandColors, type Tone } from './colors';
export * from './metrics';
export * from './theme';
export * from './typography';
export * from './use-app-fonts';
export * from './use-bottom-offset';
export * from './use-scaled-width';

export * from './device-state';
export * from './fake-device';

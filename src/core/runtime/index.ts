export { createRuntime, type Runtime } from './runtime';
export { RuntimeProvider } from './runtime-provider';

export * from './builders';
export { createDemoApi } from './demo';
export { FakeApi } from './fake-api';
export type { RecordSet } from './record-table';
export { createErrorResponse, type FakeRequest, type FakeResponse, type FakeRoute } from './route';

export * from './builders';
export { FakeApi } from './fake-api';
export type { RecordSet } from './record-table';
export { createErrorResponse } from './route';

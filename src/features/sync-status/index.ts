export { FailedWritesScreen } from './failed-writes-screen';
export { FirstSyncGate } from './first-sync-gate';
export { HistoryErrorBanner } from './history-error-banner';
export { HistoryFooter } from './history-footer';
export { SyncBanner } from './sync-banner';
export { useOfflineNote } from './use-offline-note';
export { useUndoableWrites } from './use-undoable-writes';
export { WriteNoticeHost } from './write-notice-host';

export { useUndoableWrites } from './use-undoable-writes';

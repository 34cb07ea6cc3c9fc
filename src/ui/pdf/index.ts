export * from './html';
export * from './pdf-layout';
export * from './pdf-table';

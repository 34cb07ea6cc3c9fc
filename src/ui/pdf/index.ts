export * from './html';
export * from './pdf-layout';

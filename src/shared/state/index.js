export * from './account';
export * from './services';
export * from './toast';

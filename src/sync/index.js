export { startSync } from './startSync.js';

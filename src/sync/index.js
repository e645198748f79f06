export { isBackfilling } from './pull.js';
export { startSync } from './startSync.js';
